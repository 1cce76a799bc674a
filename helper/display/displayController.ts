import { isDeepStrictEqual } from "node:util";

import { createSerialQueue, type Rectangle, type Selection } from "@rezmote/protocol";

import type { DisplayBackend, WriteOptions } from "../backends/types";
import { callBackend } from "./backendCall";
import { createChangeMonitor } from "./changeMonitor";
import { describeLayout, type Layout, listScreens } from "./layout";
import { chooseModes, SCREEN_NOT_CONNECTED } from "./modeSelection";
import { createConnectorHistory, getConnectorRecords, type ConnectorStore } from "./screenIds";
import {
    arrangeTargets,
    findUnmetTargets,
    getArrangement,
    moveMainToOrigin,
    planRestoration,
    type ScreenTarget,
} from "./targets";
import { type DisplayController, DisplayError } from "./types";

export const READ_TIMEOUT_MS = 5000;
/** A television can take several seconds to lock on to a new signal, and some systems wait for that. */
export const WRITE_TIMEOUT_MS = 15_000;

/** Builds the behaviour that every display system shares on top of `backend`. */
export function createDisplayController(backend: DisplayBackend, connectorStore?: ConnectorStore): DisplayController {
    const enqueue = createSerialQueue();
    let savedRecords = connectorStore?.listConnectors() ?? [];
    const connectorHistory = createConnectorHistory(savedRecords);
    const changeMonitor = createChangeMonitor(backend, () => enqueue(async () => listScreens(await readLayout())));
    /** The arrangement that the user made, and what the latest change turned it into. */
    let lastChange: { original: Rectangle[]; result: Rectangle[] } | undefined;
    let isClosed = false;

    async function readLayout(): Promise<Layout> {
        if (isClosed) throw new DisplayError("The helper is shutting down");
        const outputs = await callBackend(backend, {
            run: () => backend.readLayout(),
            timeoutMs: READ_TIMEOUT_MS,
            failureMessage: "The screens could not be read",
        });
        const layout = describeLayout(outputs, connectorHistory);
        const records = getConnectorRecords(connectorHistory);
        if (!isDeepStrictEqual(records, savedRecords)) connectorStore?.saveConnectors(records);
        savedRecords = records;
        return layout;
    }

    function writeLayout(targets: ScreenTarget[], options: WriteOptions): Promise<void> {
        return callBackend(backend, {
            run: () => backend.writeLayout(backend.keepsMainAtOrigin ? moveMainToOrigin(targets) : targets, options),
            timeoutMs: WRITE_TIMEOUT_MS,
            failureMessage: "The system refused the change",
        });
    }

    /** The read-back decides, not the write: a system that refuses every write has also kept its layout. */
    async function restoreLayout(previous: Layout, current: Layout, options: WriteOptions): Promise<void> {
        const targets = planRestoration(previous, current);
        if (targets.length === 0) return;
        const writeError = await writeLayout(targets, options).catch((error: unknown) => error);
        if (findUnmetTargets(targets, await readLayout()).length > 0) {
            throw new DisplayError("The previous layout could not be restored", { cause: writeError });
        }
    }

    /** Resizing always starts from the user's own arrangement, so that any series of changes leads back to it. */
    function getOriginalArrangement(layout: Layout): Rectangle[] {
        const arrangement = getArrangement(layout);
        if (!lastChange || !isDeepStrictEqual(lastChange.result, arrangement)) return arrangement;
        // The counts differ when a monitor was plugged in or unplugged during that change.
        return lastChange.original.length === arrangement.length ? lastChange.original : arrangement;
    }

    /** Returns the previous layout. */
    async function changeLayout(selections: Selection[], options: WriteOptions): Promise<Layout> {
        const previous = await readLayout();
        const original = getOriginalArrangement(previous);
        const targets = arrangeTargets(chooseModes(previous, selections), original);
        try {
            await writeLayout(targets, options);
            const result = await readLayout();
            const isRequired = ({ screenId }: ScreenTarget): boolean =>
                isConnected(result, screenId) || selections.some((selection) => selection.screenId === screenId);
            if (findUnmetTargets(targets, result).some(isRequired)) {
                throw new DisplayError("The screen did not switch to that mode");
            }
            lastChange = { original, result: getArrangement(result) };
            return previous;
        } catch (error) {
            const current = await readLayout();
            await restoreLayout(previous, current, options);
            const wasUnplugged = selections.some(({ screenId }) => !isConnected(current, screenId));
            throw wasUnplugged ? new DisplayError(SCREEN_NOT_CONNECTED, { cause: error }) : error;
        }
    }

    async function saveLayout(): Promise<void> {
        const layout = await readLayout();
        await writeLayout(planRestoration(layout, layout), { persist: true });
    }

    return {
        async getScreens() {
            const screens = listScreens(await enqueue(readLayout));
            changeMonitor.observe(screens);
            return screens;
        },
        async apply(selections) {
            await enqueue(() => changeLayout(selections, { persist: true }));
        },
        async applyTemporarily(selections) {
            const previous = await enqueue(() => changeLayout(selections, { persist: false }));
            return {
                commit: () => enqueue(saveLayout),
                revert: () => enqueue(async () => restoreLayout(previous, await readLayout(), { persist: false })),
            };
        },
        subscribe: changeMonitor.subscribe,
        close() {
            changeMonitor.stop();
            return enqueue(() => {
                isClosed = true;
                backend.disconnect();
            });
        },
    };
}

function isConnected(layout: Layout, screenId: string): boolean {
    return layout.some(({ id }) => id === screenId);
}
