import { createHash, createHmac } from "node:crypto";

import { bytesToHex, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import fc from "fast-check";

import { createHmacSha256 } from "./hmac";

const hmacSha256 = createHmacSha256(async (data) => createHash("sha256").update(data).digest());
const repeatByte = (byte, count) => new Uint8Array(count).fill(byte);

test.each([
    [
        1,
        repeatByte(0x0b, 20),
        utf8ToBytes("Hi There"),
        "b0344c61d8db38535ca8afceaf0bf12b881dc200c9833da726e9376c2e32cff7",
    ],
    [
        2,
        utf8ToBytes("Jefe"),
        utf8ToBytes("what do ya want for nothing?"),
        "5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843",
    ],
    [3, repeatByte(0xaa, 20), repeatByte(0xdd, 50), "773ea91e36800e46854db8ebd09181a72959098b3ef8c122d9635514ced565fe"],
    [
        4,
        hexToBytes("0102030405060708090a0b0c0d0e0f10111213141516171819"),
        repeatByte(0xcd, 50),
        "82558a389a443c0ea4cc819899f2083a85f0faa3e578f8077a2e3ff46729665b",
    ],
    [5, repeatByte(0x0c, 20), utf8ToBytes("Test With Truncation"), "a3b6167473100ee06e0c796c2955552b"],
    [
        6,
        repeatByte(0xaa, 131),
        utf8ToBytes("Test Using Larger Than Block-Size Key - Hash Key First"),
        "60e431591ee0b67f0d8a26aacbf5b77f8e0bc6213728c5140546040f0ee37f54",
    ],
    [
        7,
        repeatByte(0xaa, 131),
        utf8ToBytes(
            "This is a test using a larger than block-size key and a larger than block-size data. " +
                "The key needs to be hashed before being used by the HMAC algorithm.",
        ),
        "9b09ffa71b942fcb27635fbcd5b0e944bfdc63644f0713938a7f51535c3a35e2",
    ],
])("matches RFC 4231 test case %i", async (_caseNumber, key, message, expectedHex) => {
    // Test case 5 publishes only the first 128 bits.
    expect(bytesToHex(await hmacSha256(key, message)).slice(0, expectedHex.length)).toBe(expectedHex);
});

test("agrees with node:crypto for keys on both sides of the block size", async () => {
    const keys = fc.uint8Array({ minLength: 1, maxLength: 130, size: "max" });
    await fc.assert(
        fc.asyncProperty(keys, fc.uint8Array({ maxLength: 300, size: "max" }), async (key, message) => {
            const expectedHex = createHmac("sha256", key).update(message).digest("hex");
            expect(bytesToHex(await hmacSha256(key, message))).toBe(expectedHex);
        }),
        { seed: 1, numRuns: 300, examples: [[repeatByte(1, 64), repeatByte(2, 0)]] },
    );
});
