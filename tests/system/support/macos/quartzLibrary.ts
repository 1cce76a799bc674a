import { execFile } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { IO_FLAGS } from "../../../../helper/backends/macos/toOutput";

type Fault = "crashOnNames" | "hangOnRead" | "ignoreCompletion" | "refuseCompletion" | "refuseLastDisplay";

/** In the order of the columns of `displays.txt`. */
const DISPLAY_DEFAULTS = {
    id: 0,
    serialNumber: 0,
    isBuiltIn: 0,
    mirroredId: 0,
    rotation: 0,
    x: 0,
    y: 0,
    modeId: 1,
    name: "Écran 画面",
};

export interface DisplayFixture extends Partial<typeof DISPLAY_DEFAULTS> {
    id: number;
    /** A mode's id is its index plus 1. */
    modes: { width: number; height: number; scale?: number; refreshHz: number; flags?: number }[];
}

/** Compiles our C library, which has the ABI of the macOS frameworks and keeps its state in a temporary directory. */
export async function buildQuartzLibrary() {
    const directory = mkdtempSync(path.join(tmpdir(), "rezmote-quartz-"));
    const libraryPath = path.join(directory, "quartz.so");
    const sourcePaths = ["foundation.c", "quartz.c"].map((name) => path.join(__dirname, name));
    const flags = ["-shared", "-fPIC", "-Wall", "-Wextra", `-DSTATE_DIRECTORY=${JSON.stringify(directory)}`];
    await promisify(execFile)("cc", [...flags, ...sourcePaths, "-o", libraryPath]);

    let fixtures: DisplayFixture[] = [];
    const readState = (name: string) => readFileSync(path.join(directory, name), "utf8");
    const writeState = (name: string, text: string) => writeFileSync(path.join(directory, name), text);
    const formatRows = (rows: unknown[][]) => rows.map((row) => `${row.join(" ")}\n`).join("");

    function readLayout(fileName: string) {
        const rows = readState(fileName).trim().split("\n");
        return rows.map((row) => {
            const [id, , , mirroredId, , x, y, modeId] = row.split(" ").map(Number);
            const { width, height, refreshHz } = fixtures.find((fixture) => fixture.id === id).modes[modeId - 1];
            return { x, y, width, height, refreshHz, mirroredId };
        });
    }

    return {
        libraryPath,
        /** Also clears the fault and the object counts. */
        setDisplays(displays: DisplayFixture[]) {
            fixtures = displays;
            const displayRows = displays.map(({ modes, ...display }) =>
                Object.values({ ...DISPLAY_DEFAULTS, serialNumber: display.id, ...display }),
            );
            const modeRows = displays.flatMap(({ id, modes }) =>
                modes.map(({ width, height, scale = 1, refreshHz, flags = 0 }, index) => {
                    const ioFlags = flags | IO_FLAGS.valid | IO_FLAGS.safe;
                    return [id, index + 1, width, height, width * scale, height * scale, refreshHz, ioFlags];
                }),
            );
            writeState("displays.txt", formatRows(displayRows));
            writeState("savedDisplays.txt", formatRows(displayRows));
            writeState("modes.txt", formatRows(modeRows));
            writeState("fault.txt", "");
            writeState("ownership.txt", "");
        },
        setFault: (fault: Fault | "") => writeState("fault.txt", fault),
        readCurrentLayout: () => readLayout("displays.txt"),
        /** The layout that the next login would have. */
        readSavedLayout: () => readLayout("savedDisplays.txt"),
        countObjects() {
            const signs = [...readState("ownership.txt")];
            const createdCount = signs.filter((sign) => sign === "+").length;
            return { createdCount, releasedCount: signs.length - createdCount };
        },
        remove: () => rmSync(directory, { recursive: true, force: true }),
    };
}
