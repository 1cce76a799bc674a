import { mkdir, readFile } from "node:fs/promises";
import path from "node:path";
import writeFileAtomic from "write-file-atomic";
import { getErrorCode } from "../errors";

/** Returns `undefined` if the file does not exist. */
export async function readEntryFile(filePath: string): Promise<string | undefined> {
    try {
        return await readFile(filePath, "utf8");
    } catch (error) {
        if (getErrorCode(error) === "ENOENT") return undefined;
        throw error;
    }
}

export async function writeEntryFile(filePath: string, content: string): Promise<void> {
    await mkdir(path.dirname(filePath), { recursive: true });
    // The mode ignores the umask, because launchd refuses an agent file that the group can write.
    await writeFileAtomic(filePath, content, { mode: 0o644 });
}
