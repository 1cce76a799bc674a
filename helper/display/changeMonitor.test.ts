import { createMemoryBackend, createOutput } from "../../tests/support/displayFixtures";
import { DEBOUNCE_MS, POLL_INTERVAL_MS, RECONNECT_INTERVAL_MS } from "./changeMonitor";
import { createDisplayController } from "./displayController";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function setUp(backendOverrides = {}) {
    const output = createOutput("DP-1", ["1920x1080@60"]);
    const backend = createMemoryBackend([output], backendOverrides);
    const controller = createDisplayController(backend);
    const listener = jest.fn();
    const unsubscribe = controller.subscribe(listener);
    await jest.advanceTimersByTimeAsync(0);
    backend.readLayout.mockClear();
    return { output, backend, controller, listener, unsubscribe };
}

describe("with events", () => {
    let emitEvent;
    const setChangeListener = (listener) => (emitEvent = listener);

    test("a burst gives one read and one notification", async () => {
        const { output, backend, listener } = await setUp({ setChangeListener });
        output.x = 100;
        for (let index = 0; index < 15; index++) emitEvent();
        await jest.advanceTimersByTimeAsync(10 * POLL_INTERVAL_MS);

        expect(backend.readLayout).toHaveBeenCalledTimes(1);
        expect(listener).toHaveBeenCalledTimes(1);
    });

    test("a continuous stream does not postpone the notification", async () => {
        const { output, listener } = await setUp({ setChangeListener });
        output.x = 100;
        for (let elapsedMs = 0; elapsedMs < DEBOUNCE_MS; elapsedMs++) {
            emitEvent();
            await jest.advanceTimersByTimeAsync(1);
        }

        expect(listener).toHaveBeenCalledTimes(1);
    });

    test("an event that changes no screen is dropped", async () => {
        const { listener } = await setUp({ setChangeListener });
        emitEvent();
        await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);

        expect(listener).not.toHaveBeenCalled();
    });

    test("a lost connection is retried until the server is back", async () => {
        const { backend, listener } = await setUp({ setChangeListener });
        backend.readLayout.mockRejectedValueOnce(new Error("refused")).mockRejectedValueOnce(new Error("refused"));
        emitEvent();
        await jest.advanceTimersByTimeAsync(DEBOUNCE_MS + 10 * RECONNECT_INTERVAL_MS);

        expect(backend.readLayout).toHaveBeenCalledTimes(3);
        expect(listener).toHaveBeenCalledTimes(1);
    });
});

describe.each([
    ["without events", {}],
    ["with a version that sends none", { setChangeListener: () => undefined, requiresPolling: () => true }],
])("%s", (_description, backendOverrides) => {
    test("polling reports a change once", async () => {
        const { output, listener } = await setUp(backendOverrides);
        output.x = 100;
        await jest.advanceTimersByTimeAsync(5 * POLL_INTERVAL_MS);

        expect(listener).toHaveBeenCalledTimes(1);
    });

    test("polling ends with the last subscription", async () => {
        const { backend, unsubscribe } = await setUp(backendOverrides);
        unsubscribe();
        await jest.advanceTimersByTimeAsync(5 * POLL_INTERVAL_MS);

        expect(backend.readLayout).not.toHaveBeenCalled();
    });

    test("a change that a caller saw is reported although it was undone before the next poll", async () => {
        const { output, controller, listener } = await setUp(backendOverrides);
        output.x = 100;
        await controller.getScreens();
        output.x = 0;
        await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

        expect(listener).toHaveBeenCalledTimes(1);
    });
});
