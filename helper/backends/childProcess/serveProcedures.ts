import { getErrorMessage } from "../../errors";
import type { CallMessage, Procedures, ResultMessage } from "./messages";

/**
 * Answers the calls of a `ProcedureClient`, until the parent closes the channel or dies. `createProcedures` runs in the
 * first call, so that a library or symbol that fails to load reaches the parent as an error message.
 */
export function serveProcedures(createProcedures: () => Procedures): void {
    let procedures: Procedures | undefined;

    async function runProcedure({ procedureName, argument }: CallMessage): Promise<ResultMessage> {
        try {
            procedures ??= createProcedures();
            return { ok: true, value: await procedures[procedureName]?.(argument as never) };
        } catch (error) {
            return { ok: false, errorMessage: getErrorMessage(error) };
        }
    }

    process.on("message", async (message: CallMessage) => {
        const result = await runProcedure(message);
        if (process.connected) process.send?.(result);
    });
}
