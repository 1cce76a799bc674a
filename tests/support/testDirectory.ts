import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Gives each test of the calling suite an empty directory, and deletes it afterwards. */
export function setUpTestDirectory() {
    const directory = { path: "" };
    beforeEach(() => {
        directory.path = mkdtempSync(path.join(tmpdir(), "rezmote-test-"));
    });
    afterEach(() => rmSync(directory.path, { recursive: true, force: true }));
    return directory;
}
