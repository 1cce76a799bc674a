import { createHmac } from "node:crypto";

import fc from "fast-check";

import { createFrameCodec } from "./frames";
import { ProtocolError } from "./parsing";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const CONNECTION = {
    hmacSha256: (key, message) => createHmac("sha256", key).update(message).digest(),
    pairingSecret: "ab".repeat(32),
    helperNonce: "01".repeat(16),
    appNonce: "02".repeat(16),
};
const HEARTBEAT = { type: "heartbeat" };

const createCodec = (role, overrides = {}) => createFrameCodec({ ...CONNECTION, role, ...overrides });
const messages = fc.record({ type: fc.string(), text: fc.string({ unit: "binary" }), count: fc.integer() });

test("signs the nonces, sender, sequence number and payload with the raw key", async () => {
    const payload = '{"type":"heartbeat"}';
    const signature = createHmac("sha256", Buffer.alloc(32, 0xab))
        .update(`${CONNECTION.helperNonce}.${CONNECTION.appNonce}.app.0.${payload}`)
        .digest("hex");

    expect(JSON.parse(await createCodec("app").encode(HEARTBEAT))).toEqual({ sequenceNumber: 0, payload, signature });
});

test("any series of messages arrives unchanged and in order", async () => {
    await fc.assert(
        fc.asyncProperty(fc.array(messages), async (sentMessages) => {
            const frames = await Promise.all(sentMessages.map(createCodec("app").encode));
            expect(await Promise.all(frames.map(createCodec("helper").decode))).toEqual(sentMessages);
        }),
        PROPERTY_OPTIONS,
    );
});

test("changing any character of a frame gets it rejected", async () => {
    await fc.assert(
        fc.asyncProperty(messages, fc.nat(), fc.constantFrom(...'09az{}",é'), async (message, position, character) => {
            const frame = await createCodec("app").encode(message);
            const index = position % frame.length;
            fc.pre(frame[index] !== character);
            const changedFrame = frame.slice(0, index) + character + frame.slice(index + 1);
            await expect(createCodec("helper").decode(changedFrame)).rejects.toBeInstanceOf(ProtocolError);
        }),
        PROPERTY_OPTIONS,
    );
});

test("text that is not a frame is rejected with 4400", async () => {
    await fc.assert(
        fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async (text) => {
            await expect(createCodec("helper").decode(text)).rejects.toMatchObject({ closeCode: 4400 });
        }),
        PROPERTY_OPTIONS,
    );
});

test.each([
    ["with another secret", "app", { pairingSecret: "cd".repeat(32) }],
    ["for another helper nonce", "app", { helperNonce: "03".repeat(16) }],
    ["for another app nonce", "app", { appNonce: "03".repeat(16) }],
    ["by the receiver itself", "helper", {}],
])("a frame signed %s is rejected with 4401", async (_description, role, overrides) => {
    const frame = await createCodec(role, overrides).encode(HEARTBEAT);

    await expect(createCodec("helper").decode(frame)).rejects.toMatchObject({ closeCode: 4401 });
});

test("a replayed frame is rejected with 4401", async () => {
    const frame = await createCodec("app").encode(HEARTBEAT);
    const receiver = createCodec("helper");
    await receiver.decode(frame);

    await expect(receiver.decode(frame)).rejects.toMatchObject({ closeCode: 4401 });
});

test("a frame that follows a dropped one is rejected with 4401", async () => {
    const [, secondFrame] = await Promise.all([HEARTBEAT, HEARTBEAT].map(createCodec("app").encode));

    await expect(createCodec("helper").decode(secondFrame)).rejects.toMatchObject({ closeCode: 4401 });
});

test("frames are signed in call order when an earlier digest is slower", async () => {
    const delaysMs = [20, 0];
    const sender = createCodec("app", {
        async hmacSha256(key, message) {
            await new Promise((resolve) => setTimeout(resolve, delaysMs.shift()));
            return CONNECTION.hmacSha256(key, message);
        },
    });
    const sequenceNumbers = [];
    const send = async () => sequenceNumbers.push(JSON.parse(await sender.encode(HEARTBEAT)).sequenceNumber);

    await Promise.all([send(), send()]);

    expect(sequenceNumbers).toEqual([0, 1]);
});
