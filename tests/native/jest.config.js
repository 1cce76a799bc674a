const nodeProject = require("../../jest.config").projects.find(({ displayName }) => displayName === "node");

module.exports = {
    ...nodeProject,
    displayName: "native",
    rootDir: "../..",
    testMatch: ["<rootDir>/tests/native/*.test.ts"],
    testPathIgnorePatterns: [],
    // Each file runs Metro, which uses every core.
    maxWorkers: 1,
    testTimeout: 900_000,
};
