import { once } from "node:events";
import { createServer } from "node:net";
import path from "node:path";

import { createTargets } from "../../../tests/support/displayFixtures";
import { setUpTestDirectory } from "../../../tests/support/testDirectory";
import { createSwayBackend } from "./swayBackend";
import { createMessageDecoder, encodeMessage, MESSAGE_TYPE } from "./swayIpc";

const OUTPUT_EVENT = 0x80000001;
const createReplies = (currentMode) => ({
    [MESSAGE_TYPE.subscribe]: { success: true },
    [MESSAGE_TYPE.getOutputs]: [{ name: "DP-1", active: true, current_mode: currentMode }],
    [MESSAGE_TYPE.runCommand]: [{ success: false, error: "Invalid mode" }],
});

// Windows has no Unix sockets at file paths.
(process.platform === "win32" ? describe.skip : describe)("against a server that answers like sway 1.10", () => {
    const directory = setUpTestDirectory();
    let server, serverSocket, backend, replies;

    beforeEach(async () => {
        replies = createReplies({ width: 800, height: 600 });
        const socketPath = path.join(directory.path, "sway.sock");
        server = createServer((socket) => {
            serverSocket = socket;
            socket.on(
                "data",
                createMessageDecoder((type) => socket.write(encodeMessage(type, JSON.stringify(replies[type])))),
            );
        });
        await once(server.listen(socketPath), "listening");
        backend = createSwayBackend(socketPath);
    });

    afterEach(async () => {
        backend.disconnect();
        await once(server.close(), "close");
    });

    test("an output event replaces polling", async () => {
        await backend.readLayout();
        const notification = new Promise((resolve) => backend.setChangeListener(resolve));
        serverSocket.write(encodeMessage(OUTPUT_EVENT, '{"change":"unspecified"}'));

        await expect(notification).resolves.toBeUndefined();
        expect(backend.requiresPolling()).toBe(false);
    });

    test("a custom mode stays on offer after it was left", async () => {
        await backend.readLayout();
        const listedMode = { width: 1280, height: 720 };
        replies = createReplies(listedMode);
        replies[MESSAGE_TYPE.getOutputs][0].modes = [listedMode];
        const [output] = await backend.readLayout();

        expect(output.modes.map(({ systemId }) => systemId)).toEqual(["1280x720", "800x600"]);
    });

    test("a refused command rejects with sway's reason", async () => {
        const targets = createTargets(await backend.readLayout(), ["800x600"]);

        await expect(backend.writeLayout(targets, { persist: true })).rejects.toThrow("Invalid mode");
    });
});
