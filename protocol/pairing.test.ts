import { createHash, createHmac, hkdfSync, randomBytes } from "node:crypto";

import { calculateGenerator, createScalar, multiplyPoint } from "./cpace";
import { createPairingExchange } from "./pairing";

const hello = { helperId: "5f0c1a52-8f3e-4b7d-9a41-6d2e7c90b318", name: "Studio desktop", nonce: "01".repeat(16) };
const client = { clientId: "0b6f7c1e-2d0a-4c55-8a7e-3f9d1b2c4e60", clientName: "Pixel 9", nonce: "02".repeat(16) };

const createExchange = (role, overrides = {}) =>
    createPairingExchange({ role, code: "012345", hello, client, getRandomBytes: randomBytes, ...overrides });

function runExchange(appOverrides?) {
    const app = createExchange("app", appOverrides);
    const helper = createExchange("helper");
    return { appKeys: app.deriveKeys(helper.keyShare), helperKeys: helper.deriveKeys(app.keyShare) };
}

test("the same code gives both sides one secret and tags that verify", () => {
    const { appKeys, helperKeys } = runExchange();

    expect(appKeys.pairingSecret).toBe(helperKeys.pairingSecret);
    expect(helperKeys.verifyPeerTag(appKeys.confirmationTag)).toBe(true);
    expect(appKeys.verifyPeerTag(helperKeys.confirmationTag)).toBe(true);
});

test.each([
    ["code", { code: "012346" }],
    ["helperId", { hello: { ...hello, helperId: client.clientId } }],
    ["helper name", { hello: { ...hello, name: "Other" } }],
    ["helper nonce", { hello: { ...hello, nonce: "03".repeat(16) } }],
    ["clientId", { client: { ...client, clientId: hello.helperId } }],
    ["clientName", { client: { ...client, clientName: "Other" } }],
])("a different %s fails confirmation", (_field, appOverrides) => {
    const { appKeys, helperKeys } = runExchange(appOverrides);

    expect(helperKeys.verifyPeerTag(appKeys.confirmationTag)).toBe(false);
});

test("a reflected tag fails confirmation", () => {
    const { appKeys } = runExchange();

    expect(appKeys.verifyPeerTag(appKeys.confirmationTag)).toBe(false);
});

test.each(["00".repeat(32), "ff".repeat(32)])("keyShare %s is rejected with 4400", (keyShare) => {
    expect(() => createExchange("helper").deriveKeys(keyShare)).toThrow(expect.objectContaining({ closeCode: 4400 }));
});

test("the tag and secret follow the documented formulas", () => {
    const concatWithLengths = (...fields) =>
        Buffer.concat(fields.flatMap((field) => [Buffer.of(field.length), Buffer.from(field)]));
    const hashSha512 = (...parts) => createHash("sha512").update(Buffer.concat(parts)).digest();
    const app = createExchange("app");
    const sessionId = Buffer.from(hello.nonce + client.nonce, "hex");
    const scalar = createScalar(new Uint8Array(32).fill(7));
    const appShare = Buffer.from(app.keyShare, "hex");
    const generator = calculateGenerator(Buffer.from("012345"), Buffer.from("rezmote/1"), sessionId);
    const helperShare = Buffer.from(multiplyPoint(scalar, generator));
    const appMessage = concatWithLengths(appShare, `app:${client.clientId}:Pixel 9`);
    const sessionKey = hashSha512(
        concatWithLengths("CPaceRistretto255_ISK", sessionId, multiplyPoint(scalar, appShare)),
        appMessage,
        concatWithLengths(helperShare, `helper:${hello.helperId}:Studio desktop`),
    );
    const macKey = hashSha512(Buffer.from("CPaceMac"), sessionId, sessionKey);

    expect(app.deriveKeys(helperShare.toString("hex"))).toMatchObject({
        confirmationTag: createHmac("sha512", macKey).update(appMessage).digest("hex"),
        pairingSecret: Buffer.from(hkdfSync("sha256", sessionKey, "", "rezmote pairing secret", 32)).toString("hex"),
    });
});
