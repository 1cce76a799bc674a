import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";

import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";

import { calculateGenerator, createScalar, deriveSessionKey, multiplyPoint } from "../../protocol/cpace";

function assertBytes(actual: Uint8Array, expectedHex: string): void {
    assert.equal(bytesToHex(actual), expectedHex.toLowerCase());
}

function multiplyHex(scalarHex: string, pointHex: string): Uint8Array {
    return multiplyPoint(createScalar(hexToBytes(scalarHex)), hexToBytes(pointHex));
}

/** Checks against the ristretto255 and SHA-512 vectors of draft-irtf-cfrg-cpace-21. */
export function registerCpaceTests(dataDirectory: string): void {
    const vectorsPath = path.join(dataDirectory, "cpace-ristretto255-sha512.json");
    const { G_Coffee25519: vector, G_Coffee25519_points: points } = JSON.parse(readFileSync(vectorsPath, "utf8"));

    describe("CPace", () => {
        test("calculates the generator", () => {
            const generator = calculateGenerator(hexToBytes(vector.PRS), hexToBytes(vector.CI), hexToBytes(vector.sid));
            assertBytes(generator, vector.g);
        });

        test("calculates both key shares", () => {
            assertBytes(multiplyHex(vector.ya, vector.g), vector.Ya);
            assertBytes(multiplyHex(vector.yb, vector.g), vector.Yb);
        });

        test("both parties reach the shared point", () => {
            assertBytes(multiplyHex(vector.ya, vector.Yb), vector.K);
            assertBytes(multiplyHex(vector.yb, vector.Ya), vector.K);
        });

        test("derives the initiator-responder session key", () => {
            const initiator = { keyShare: hexToBytes(vector.Ya), associatedData: hexToBytes(vector.ADa) };
            const responder = { keyShare: hexToBytes(vector.Yb), associatedData: hexToBytes(vector.ADb) };
            const sessionKey = deriveSessionKey(hexToBytes(vector.sid), hexToBytes(vector.K), initiator, responder);
            assertBytes(sessionKey, vector.ISK_IR);
        });

        test("multiplies a valid point", () => {
            assertBytes(multiplyHex(points.Valid.s, points.Valid.X), points.Valid["G.scalar_mult_vfy(s,X)"]);
        });

        for (const name of ["Invalid Y1", "Invalid Y2"]) {
            test(`rejects ${name}`, () => {
                assert.throws(() => multiplyHex(points.Valid.s, points[name]), { closeCode: 4400 });
            });
        }
    });
}
