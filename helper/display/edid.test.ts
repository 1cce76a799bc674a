import fc from "fast-check";

import { createEdid } from "../../tests/support/displayFixtures";
import { parseEdid } from "./edid";

const PROPERTY_OPTIONS = { seed: 47630, numRuns: 500 };

function createDisplayIdBlock(width, height) {
    const block = Buffer.alloc(128);
    block.set([0x70, 0x12, 23, 0, 0, 0x03, 0, 20]);
    block.writeUInt16LE(width - 1, 12);
    block.writeUInt16LE(height - 1, 20);
    return block;
}

test("reads back any name and preferred timing", () => {
    const edidArbitrary = fc.record({
        name: fc.stringMatching(/^[!-~]([ -~]{0,11}[!-~])?$/),
        width: fc.integer({ min: 640, max: 4095 }),
        height: fc.integer({ min: 480, max: 2160 }),
    });
    fc.assert(
        fc.property(edidArbitrary, ({ name, ...size }) => {
            expect(parseEdid(createEdid({ name, ...size }))).toMatchObject({
                name,
                nativeSize: size,
                preferredTiming: { ...size, refreshHz: 60 },
            });
        }),
        PROPERTY_OPTIONS,
    );
});

test("gives a printable name, or none, for any bytes after a valid header", () => {
    const bytesArbitrary = fc.uint8Array({ minLength: 120, maxLength: 400, size: "max" });
    fc.assert(
        fc.property(bytesArbitrary, (bytes) => {
            const edid = Buffer.concat([createEdid().subarray(0, 8), bytes]);
            edid.set([0, 0, 0, 0xfc], 72);
            edid[128] = 0x70;
            edid[133] = 0x03;
            expect(parseEdid(edid).name ?? "").toMatch(/^[ -~]{0,13}$/);
        }),
        PROPERTY_OPTIONS,
    );
});

test.each([
    ["empty", Buffer.alloc(0)],
    ["truncated", createEdid().subarray(0, 127)],
    ["without the header", Buffer.alloc(128)],
])("rejects bytes that are %s", (_description, bytes) => {
    expect(parseEdid(bytes)).toBeUndefined();
});

test("takes the native size from a DisplayID extension when that is larger", () => {
    const edid = Buffer.concat([createEdid({ width: 3840, height: 1080 }), createDisplayIdBlock(5120, 1440)]);

    expect(parseEdid(edid).nativeSize).toEqual({ width: 5120, height: 1440 });
});

test("doubles the field height of an interlaced timing", () => {
    const edid = createEdid({ height: 540 });
    edid[71] = 0x80;

    expect(parseEdid(edid).nativeSize).toEqual({ width: 1920, height: 1080 });
});

test("tells monitors apart by their serial string when the numeric serial is a placeholder", () => {
    const [first, second] = ["A1", "B2"].map((serialText) => {
        const edid = createEdid({ serial: 0x01010101 });
        edid[93] = 0xff;
        edid.write(`${serialText}\n`, 95);
        return parseEdid(edid).identity;
    });

    expect(first).not.toBe(second);
});
