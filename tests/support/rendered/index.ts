export * from "./launchApp";
export * from "./actions";
export * from "./contrast";
export * from "./device";
export { takeConsoleMessages } from "./environment";
export * from "./queries";
export * from "./records";
