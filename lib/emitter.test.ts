import { createEmitter } from "./emitter";

test("a listener that unsubscribes during an event does not affect the others", () => {
    const emitter = createEmitter();
    const receivedEvents = [];
    const unsubscribe = emitter.subscribe((event) => {
        receivedEvents.push(`first ${event}`);
        unsubscribe();
    });
    emitter.subscribe((event) => receivedEvents.push(`second ${event}`));

    emitter.emit(1);
    emitter.emit(2);

    expect(receivedEvents).toEqual(["first 1", "second 1", "second 2"]);
});
