import { formatCount, joinDetails, normalizeTypedText, normalizeWhitespace, splitCharacters } from "./text";

test.each(["😀", "👍🏽", "👨‍👩‍👧‍👦", "🇩🇪", "🏴󠁧󠁢󠁥󠁮󠁧󠁿", "1️⃣", "❤️", "e\u0301"])("%s is one character", (character) => {
    expect(splitCharacters(`a${character}${character}b`)).toEqual(["a", character, character, "b"]);
});

test("whitespace and control characters collapse to single spaces", () => {
    expect(normalizeWhitespace(" \tFilm\n\u0000 night\u00a0\u200b")).toBe("Film night");
});

test.each(["１９２０", "١٩٢٠", "۱۹۲۰", "\u202a1920\u202c", "19\u200b20"])("typed text %j reads as 1920", (text) => {
    expect(normalizeTypedText(text)).toBe("1920");
});

test("only a count of one is singular", () => {
    expect([0, 1, 2].map((count) => formatCount(count, "screen"))).toEqual(["0 screens", "1 screen", "2 screens"]);
});

test("empty details are left out", () => {
    expect(joinDetails("a", null, "", false, "b")).toBe("a · b");
});
