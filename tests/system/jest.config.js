const { projects } = require("../../jest.config");

const nodeProject = projects.find(({ displayName }) => displayName === "node");

module.exports = {
    ...nodeProject,
    displayName: "system",
    rootDir: "../..",
    roots: ["<rootDir>/tests/system"],
    testPathIgnorePatterns: ["/node_modules/"],
    testTimeout: 60_000,
};
