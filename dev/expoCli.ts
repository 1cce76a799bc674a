import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

export const REPOSITORY_ROOT = path.dirname(__dirname);

/** Run with `process.execPath`, so that no shell is involved on Windows. */
export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");

/** Keeps the Expo CLI from contacting Expo's servers and from downloading React Native DevTools. */
export const EXPO_ENVIRONMENT: NodeJS.ProcessEnv = {
    ...process.env,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
};

/** Runs a production build step: `node` with `nodeArguments`. A failure rejects with the process's stderr. */
export async function runNode(nodeArguments: string[], cwd: string = REPOSITORY_ROOT): Promise<string> {
    // Jest sets NODE_ENV to "test", under which Babel would compile for Jest.
    const options = { cwd, env: { ...EXPO_ENVIRONMENT, NODE_ENV: "production" as const }, maxBuffer: Infinity };
    return (await promisify(execFile)(process.execPath, nodeArguments, options)).stdout;
}
