import fc from "fast-check";

import { PROPERTY_OPTIONS } from "@/tests/support/domainFixtures";

import {
    codeFormSchema,
    createAddressFormSchema,
    createPresetFormSchema,
    getTypedCode,
    labelFormSchema,
    requiredNameSchema,
} from "./formSchemas";

const getErrorMessage = (result) => result.error?.issues[0].message;

describe("labels and names", () => {
    const parseLabel = (customLabel) => labelFormSchema.safeParse({ customLabel });

    test("a label is trimmed", () => {
        expect(parseLabel("  Presenting ").data.customLabel).toBe("Presenting");
    });

    test("a label of only spaces is empty", () => {
        expect(parseLabel("   ").data.customLabel).toBe("");
    });

    test.each(["a", "😀", "🇩🇪", "👨‍👩‍👧‍👦"])("a label holds 30 of %s and not 31", (character) => {
        expect(parseLabel(character.repeat(30)).data.customLabel).toBe(character.repeat(30));
        expect(getErrorMessage(parseLabel(character.repeat(31)))).toBe("Use 30 characters or fewer");
    });

    test("combining marks cannot make a label arbitrarily long", () => {
        expect(parseLabel(`a${"\u0301".repeat(10_000)}`).success).toBe(false);
    });

    test("a name holds 40 characters and not 41", () => {
        expect(requiredNameSchema.safeParse("a".repeat(40)).success).toBe(true);
        expect(getErrorMessage(requiredNameSchema.safeParse("a".repeat(41)))).toBe("Use 40 characters or fewer");
    });

    test("a name of only spaces is refused", () => {
        expect(getErrorMessage(requiredNameSchema.safeParse("  "))).toBe("Enter a name");
    });
});

describe("pairing code", () => {
    const code = fc.stringMatching(/^\d{6}$/);

    test.each(["012 345", "012-345", " 012345\n", "Pairing code: 012 345", "０１２３４５", "٠١٢٣٤٥"])(
        "%j is 012345",
        (text) => expect(getTypedCode("", text, false)).toBe("012345"),
    );

    test("a pasted code replaces any digits that were typed before it", () => {
        const separator = fc.constantFrom("", " ", "-", " – ");
        fc.assert(
            fc.property(fc.stringMatching(/^\d{0,6}$/), code, separator, (previousCode, code, separator) => {
                const text = previousCode + code.slice(0, 3) + separator + code.slice(3);
                expect(getTypedCode(previousCode, text, false)).toBe(code);
            }),
            PROPERTY_OPTIONS,
        );
    });

    test("a code typed digit by digit after a rejected one replaces it", () => {
        fc.assert(
            fc.property(code, code, (rejectedCode, code) => {
                const typeDigit = (typed, digit, index) => getTypedCode(typed, typed + digit, index === 0);
                expect([...code].reduce(typeDigit, rejectedCode)).toBe(code);
            }),
            PROPERTY_OPTIONS,
        );
    });

    test("a seventh digit is ignored", () => {
        expect(getTypedCode("123456", "1234567", false)).toBe("123456");
    });

    test("backspace edits a rejected code", () => {
        expect(getTypedCode("123456", "12345", true)).toBe("12345");
    });

    test.each(["12345", "1234 5678"])("%j is refused, not padded or cut", (text) => {
        const result = codeFormSchema.safeParse({ code: getTypedCode("", text, false) });
        expect(getErrorMessage(result)).toBe("The code has 6 digits");
    });
});

test("an address error is attached to its field", () => {
    const result = createAddressFormSchema([]).safeParse({ address: "desktop", port: "0" });
    expect(result.error.issues).toMatchObject([{ path: ["port"] }]);
});

describe("preset form", () => {
    const schema = createPresetFormSchema(["Films"], ["s1"]);

    test("refuses a used name in any letter case", () => {
        const result = schema.safeParse({ name: " FILMS ", screenIds: ["s1"] });
        expect(getErrorMessage(result)).toBe("Another preset has this name");
    });

    test("needs a screen that is still listed", () => {
        const result = schema.safeParse({ name: "Work", screenIds: ["s9"] });
        expect(getErrorMessage(result)).toBe("Choose at least one screen");
    });
});
