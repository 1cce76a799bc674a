import type { DisplayBackend } from "../backends/types";
import { DisplayError } from "./types";

interface BackendCall<Result> {
    run(): Promise<Result>;
    timeoutMs: number;
    /** Precedes the system's own words in the error message. */
    failureMessage: string;
}

/** Runs one call with a deadline, and turns any failure into a one-line DisplayError. */
export async function callBackend<Result>(
    backend: Pick<DisplayBackend, "disconnect">,
    { run, timeoutMs, failureMessage }: BackendCall<Result>,
): Promise<Result> {
    let timer: NodeJS.Timeout | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
        timer = setTimeout(() => {
            reject(new DisplayError("The display system did not answer"));
            backend.disconnect();
        }, timeoutMs);
    });
    try {
        return await Promise.race([run(), timeout]);
    } catch (error) {
        if (error instanceof DisplayError) throw error;
        const [firstLine] = (error instanceof Error ? error.message : String(error)).split("\n");
        throw new DisplayError(`${failureMessage}: ${firstLine}`, { cause: error });
    } finally {
        clearTimeout(timer);
    }
}
