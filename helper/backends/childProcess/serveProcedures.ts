import { getErrorMessage } from "../../errors";
import type { CallMessage, Procedures, ResultMessage } from "./messages";

async function runProcedure(procedures: Procedures, { procedureName, argument }: CallMessage): Promise<ResultMessage> {
    try {
        return { ok: true, value: await procedures[procedureName]?.(argument as never) };
    } catch (error) {
        return { ok: false, errorMessage: getErrorMessage(error) };
    }
}

/** Answers the calls of a `ProcedureClient`. The process exits when the parent closes the channel or dies. */
export function serveProcedures(procedures: Procedures): void {
    process.on("message", async (message: CallMessage) => {
        const result = await runProcedure(procedures, message);
        if (process.connected) process.send?.(result);
    });
}
