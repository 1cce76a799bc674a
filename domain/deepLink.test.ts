import fc from "fast-check";

import { PROPERTY_OPTIONS } from "@/tests/support/domainFixtures";

import { createPreviewLink, createScreensLink, parseDeepLink } from "./deepLink";

const id = fc.oneof(
    fc.string({ unit: "grapheme", minLength: 1 }),
    fc.constantFrom("a/b", "1280x720@60", "100%", "%2F", " a b ", "?#", ".", "..", "/", "__proto__"),
);

test("a preview link has the documented form", () => {
    const link = createPreviewLink({ computerId: "c1", screenId: "DP 1/2", modeId: "1280x720@60" });
    expect(link).toBe("rezmote://preview/c1/DP%201%2F2/1280x720%4060");
});

test("any ids survive a preview link", () => {
    fc.assert(
        fc.property(id, id, id, (computerId, screenId, modeId) => {
            const modeKey = { computerId, screenId, modeId };
            expect(parseDeepLink(createPreviewLink(modeKey))).toEqual({ type: "preview", ...modeKey });
        }),
        PROPERTY_OPTIONS,
    );
});

test("any id survives a screens link", () => {
    fc.assert(
        fc.property(id, (computerId) => {
            expect(parseDeepLink(createScreensLink(computerId))).toEqual({ type: "screens", computerId });
        }),
        PROPERTY_OPTIONS,
    );
});

test.each(["REZMOTE://Preview/c1/s1/m1", "rezmote:///preview/c1/s1/m1/", "rezmote://preview/c1/s1/m1?apply=true#x"])(
    "%s is a preview link",
    (url) => expect(parseDeepLink(url)).toEqual({ type: "preview", computerId: "c1", screenId: "s1", modeId: "m1" }),
);

test.each(["preview/c1/s1", "preview/c1//m1", "preview/c1/s1/m1/x", "preview/c1/s1/%E0%A4%A", "apply/c1/s1/m1"])(
    "rezmote://%s is malformed",
    (path) => expect(parseDeepLink(`rezmote://${path}`)).toEqual({ type: "malformed" }),
);

test.each(["", "rezmote://", "https://example.com/preview/c1/s1/m1", "rezmote://expo-development-client/?url=x"])(
    "%j has no destination",
    (url) => expect(parseDeepLink(url)).toBeNull(),
);

test("no path throws or yields an empty id", () => {
    const path = fc.string({ unit: fc.constantFrom("preview", "screens", "/", "/", "a", "%", "%2F", "?", "\ud800") });
    fc.assert(
        fc.property(path, (path) => {
            expect(Object.values(parseDeepLink(`rezmote://${path}`) ?? {})).not.toContain("");
        }),
        PROPERTY_OPTIONS,
    );
});
