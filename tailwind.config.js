const theme = require("./constants/theme.json");

const colors = Object.fromEntries(
    Object.keys(theme.dark).map((token) => [token, `rgb(var(--color-${token}) / <alpha-value>)`]),
);

/** @type {import("tailwindcss").Config} */
module.exports = {
    content: { relative: true, files: ["./app/**/*.tsx", "./components/**/*.tsx", "./context/**/*.tsx"] },
    presets: [require("nativewind/preset")],
    darkMode: "class",
    theme: {
        extend: {
            colors,
            // Android selects a bundled font by family name only, so each weight is a family.
            fontFamily: {
                "inter-regular": "Inter_400Regular",
                "inter-medium": "Inter_500Medium",
                "inter-semibold": "Inter_600SemiBold",
                "inter-bold": "Inter_700Bold",
            },
        },
    },
};
