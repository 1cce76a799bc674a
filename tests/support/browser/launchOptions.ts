import type { LaunchOptions } from "@playwright/test";

import { findChromium } from "@/dev/findChromium";

/** Launches the Chromium on `PATH`, unable to reach anything but loopback. */
export function getLaunchOptions(): LaunchOptions {
    return {
        executablePath: findChromium(),
        args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1"],
    };
}
