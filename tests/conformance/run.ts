import { statSync } from "node:fs";

import { registerCpaceTests } from "./cpace";
import { registerDisplayTests } from "./listings";

const [dataDirectory] = process.argv.slice(2);

if (dataDirectory && statSync(dataDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    registerDisplayTests(dataDirectory);
    registerCpaceTests(dataDirectory);
} else {
    if (dataDirectory) console.error(`${dataDirectory} is not a directory.`);
    console.error(
        "Usage: npm run test:conformance -- DIRECTORY\n" +
            "DIRECTORY holds third-party data that is not part of this repository: cpace-ristretto255-sha512.json,\n" +
            "and the subdirectories edid, xrandr, gnome, kscreen, sway and displayplacer.",
    );
    process.exitCode = 2;
}
