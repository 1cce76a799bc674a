// First, because it sets up the mocks that the other modules need.
export * from "./launchApp";

export * from "./actions";
export * from "./contrast";
export * from "./device";
export { takeConsoleMessages } from "./environment";
export * from "./queries";
export * from "./records";
export { MIN_TEXT_CONTRAST } from "./wcag";
