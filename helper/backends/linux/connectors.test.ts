import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { setUpTestDirectory } from "../../../tests/support/testDirectory";
import { isBuiltInConnector, readKernelEdids } from "./connectors";

const directory = setUpTestDirectory();

test("recognises the connectors of built-in panels", () => {
    const connectors = ["eDP-1", "eDP1", "LVDS-0", "DSI-1", "DP-1", "HDMI-A-1"];

    expect(connectors.filter(isBuiltInConnector)).toEqual(["eDP-1", "eDP1", "LVDS-0", "DSI-1"]);
});

test("reads the EDID of the connected one of two connectors with the same name", async () => {
    for (const [entryName, edid] of Object.entries({ "card0-HDMI-A-1": "bytes", "card1-HDMI-A-1": "" })) {
        mkdirSync(path.join(directory.path, entryName));
        writeFileSync(path.join(directory.path, entryName, "edid"), edid);
    }

    expect([...(await readKernelEdids(directory.path))]).toEqual([["HDMI-A-1", Buffer.from("bytes")]]);
});

test("finds no EDID where the kernel has no DRM directory", async () => {
    expect((await readKernelEdids(path.join(directory.path, "missing"))).size).toBe(0);
});
