import { types } from "node:util";

export function getErrorMessage(error: unknown): string {
    return types.isNativeError(error) ? error.message : String(error);
}

/** Returns the `code` of a Node system error, such as "ENOENT". */
export function getErrorCode(error: unknown): string | undefined {
    return types.isNativeError(error) ? (error as NodeJS.ErrnoException).code : undefined;
}
