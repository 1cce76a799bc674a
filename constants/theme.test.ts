import { getContrast, MIN_TEXT_CONTRAST, mixColors } from "@/tests/support/rendered/wcag";

import palettes from "./theme.json";

/** "primary/15 on card" is the `bg-primary/15` tint over a card. The rendered tests check the real screens too. */
const BACKGROUNDS_BY_TEXT_COLOR = {
    text: ["background", "card", "raised", "primary/10 on card", "primary/15 on card"],
    secondary: [
        "background",
        "card",
        "raised",
        "primary/10 on card",
        "primary/15 on card",
        "accent-fill/10 on background",
        "error/10 on background",
    ],
    "primary-text": [
        "background",
        "card",
        "raised",
        "primary/15 on background",
        "primary/15 on card",
        "primary/15 on primary/10 on card",
    ],
    accent: [
        "card",
        "accent-fill/10 on background",
        "accent-fill/10 on card",
        "accent-fill/15 on card",
        "accent-fill/15 on primary/10 on card",
        "accent-fill/15 on primary/15 on card",
    ],
    error: ["background", "card", "error/10 on background", "error/10 on card"],
    "on-fill": ["primary-fill", "error-fill"],
};

function parseHexColor(hexColor) {
    return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function resolveBackground(palette, background) {
    return background.split(" on ").reduceRight(
        (backdrop, layer) => {
            const [token, percentage = 100] = layer.split("/");
            return mixColors(backdrop, parseHexColor(palette[token]), percentage / 100);
        },
        [0, 0, 0],
    );
}

test("the contrast formula gives WCAG's reference values", () => {
    expect(getContrast(parseHexColor("#000000"), parseHexColor("#ffffff"))).toBeCloseTo(21);
    expect(getContrast(parseHexColor("#767676"), parseHexColor("#ffffff"))).toBeCloseTo(4.54);
});

test("both themes define the same tokens", () => {
    expect(Object.keys(palettes.light)).toEqual(Object.keys(palettes.dark));
});

describe.each(Object.entries(palettes))("the %s theme", (_name, palette) => {
    test.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
        "%s meets WCAG AA on its backgrounds",
        (token, backgrounds) => {
            const textColor = parseHexColor(palette[token]);

            const failures = backgrounds.filter(
                (background) => getContrast(textColor, resolveBackground(palette, background)) < MIN_TEXT_CONTRAST,
            );

            expect(failures).toEqual([]);
        },
    );
});
