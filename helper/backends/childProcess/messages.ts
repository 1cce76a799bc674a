/** The functions that a child process serves, by name. Arguments and results must be structured-cloneable. */
export type Procedures = Record<string, (argument: never) => unknown>;

export interface CallMessage {
    procedureName: string;
    argument: unknown;
}

export type ResultMessage = { ok: true; value: unknown } | { ok: false; errorMessage: string };
