import { createSerialQueue } from "./serialQueue";

test("a task starts only after the previous one has finished", async () => {
    const enqueue = createSerialQueue();
    const events = [];

    void enqueue(async () => {
        await new Promise((resolve) => setTimeout(resolve));
        events.push("first");
    });
    await enqueue(() => events.push("second"));

    expect(events).toEqual(["first", "second"]);
});

test("a rejected task does not block the next one", async () => {
    const enqueue = createSerialQueue();

    await expect(enqueue(() => Promise.reject(new Error("failure")))).rejects.toThrow("failure");
    await expect(enqueue(() => 2)).resolves.toBe(2);
});
