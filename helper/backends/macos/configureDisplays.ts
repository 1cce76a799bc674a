import type { CoreFoundation } from "./coreFoundation";
import type { LoadFramework, Pointer } from "./frameworks";
import type { QuartzDisplays } from "./quartzDisplays";
import type { QuartzModes } from "./quartzModes";
import type { DisplayChange, MacosProcedures } from "./types";

const SUCCESS = 0;
// The third scope, kCGConfigureForAppOnly, would end with this process.
const CONFIGURE_FOR_SESSION = 1;
const CONFIGURE_PERMANENTLY = 2;

interface ResolvedChange extends DisplayChange {
    displayId: number;
    /** Retained until the transaction has ended. */
    modePointer: Pointer;
}

/** Returns a function that applies all changes in one transaction, or none of them. */
export function bindDisplayConfiguration(
    loadFramework: LoadFramework,
    coreFoundation: CoreFoundation,
    displays: QuartzDisplays,
    modes: QuartzModes,
): MacosProcedures["configureDisplays"] {
    const library = loadFramework("CoreGraphics");
    const begin = library.func("int32 CGBeginDisplayConfiguration(_Out_ void **configuration)");
    const setMode = library.func("int32 CGConfigureDisplayWithDisplayMode(void *, uint32 display, void *mode, void *)");
    const setOrigin = library.func("int32 CGConfigureDisplayOrigin(void *, uint32 display, int32 x, int32 y)");
    const complete = library.func("int32 CGCompleteDisplayConfiguration(void *configuration, uint32 scope)");
    const cancel = library.func("int32 CGCancelDisplayConfiguration(void *configuration)");

    function retainMode(displayId: number, modeId: string): Pointer | undefined {
        return modes.visitModes(displayId, (current, listed) => {
            const reference = [current, ...listed].find(({ mode }) => mode.id === modeId);
            return reference && coreFoundation.retain(reference.pointer);
        });
    }

    /** Returns a CGError. */
    function runTransaction(changes: ResolvedChange[], scope: number): number {
        const configurationOutput: [Pointer | null] = [null];
        const beginError = begin(configurationOutput);
        if (beginError !== SUCCESS) return beginError;
        const [configuration] = configurationOutput;

        for (const { displayId, modePointer, x, y } of changes) {
            const error =
                setMode(configuration, displayId, modePointer, null) || setOrigin(configuration, displayId, x, y);
            if (error !== SUCCESS) {
                cancel(configuration);
                return error;
            }
        }
        return complete(configuration, scope);
    }

    return ({ changes, persist }) => {
        const displayIds = displays.readDisplayIds();
        const resolvedChanges: ResolvedChange[] = [];
        try {
            for (const change of changes) {
                const displayId = displayIds.get(change.uuid);
                if (displayId === undefined) return "displayNotFound";
                const modePointer = retainMode(displayId, change.modeId);
                if (modePointer === undefined) return "modeNotFound";
                resolvedChanges.push({ ...change, displayId, modePointer });
            }
            return runTransaction(resolvedChanges, persist ? CONFIGURE_PERMANENTLY : CONFIGURE_FOR_SESSION);
        } finally {
            for (const { modePointer } of resolvedChanges) coreFoundation.release(modePointer);
        }
    };
}
