const { projects } = require("../../jest.config");

const nodeProject = projects.find(({ displayName }) => displayName === "node");

module.exports = {
    ...nodeProject,
    displayName: "system",
    rootDir: "../..",
    roots: ["<rootDir>/tests/system"],
    testPathIgnorePatterns: ["/node_modules/"],
    // The helper loads its backend with import(), which Jest's CommonJS runtime does not support.
    transform: {
        "\\.(m?js|ts)$": [
            "babel-jest",
            { configFile: false, presets: ["babel-preset-expo"], plugins: ["@babel/plugin-transform-dynamic-import"] },
        ],
    },
    testTimeout: 60_000,
};
