import * as z from "zod";

import { decodeRecords, encodeRecords } from "./recordFormat";

const FORMAT = { version: 1, schema: z.object({ name: z.string(), items: z.array(z.object({})) }) };

test("a text truncated at any length gives exactly its complete records", () => {
    const records = ['"}]}', "},{", "plain"].map((name) => ({ name, items: [{}, {}] }));
    const text = encodeRecords(records, FORMAT);

    for (let length = 0; length < text.length; length++) {
        const truncatedText = text.slice(0, length);
        expect(decodeRecords(truncatedText, FORMAT)).toEqual({
            records: records.filter((record) => truncatedText.includes(JSON.stringify(record))),
            rejectedTexts: [truncatedText],
            isNewerVersion: false,
        });
    }
});

test.each(["null", "[]", '{"state":{"records":7},"version":1}'])("%s is rejected whole", (text) => {
    expect(decodeRecords(text, FORMAT)).toMatchObject({ records: [], rejectedTexts: [text] });
});

test("a newer version is recognised whatever its state looks like", () => {
    expect(decodeRecords('{"state":"compressed","version":2}', FORMAT).isNewerVersion).toBe(true);
});
