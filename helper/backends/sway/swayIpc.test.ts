import fc from "fast-check";

import { createMessageDecoder, encodeMessage } from "./swayIpc";

test("decodes any messages from chunks of any length", () => {
    const messageArbitrary = fc.tuple(fc.nat(0xffffffff), fc.string({ unit: "grapheme" }));
    fc.assert(
        fc.property(fc.array(messageArbitrary), fc.integer({ min: 1, max: 100 }), (messages, chunkLength) => {
            const stream = Buffer.concat(messages.map(([type, payload]) => encodeMessage(type, payload)));
            const decodedMessages = [];
            const decodeChunk = createMessageDecoder((...message) => decodedMessages.push(message));
            for (let offset = 0; offset < stream.length; offset += chunkLength) {
                decodeChunk(stream.subarray(offset, offset + chunkLength));
            }
            expect(decodedMessages).toEqual(messages);
        }),
        { seed: 47630 },
    );
});
