import { listBackendLoaders } from "../backends/backendLoaders";
import { createDisplayController } from "./displayController";
import type { ConnectorStore } from "./screenIds";
import { type DisplayController, DisplayError } from "./types";

/**
 * Opens the first display system of this session that answers.
 * @throws DisplayError with a one-line reason if there is none.
 */
export async function openDisplayController(
    environment: NodeJS.ProcessEnv = process.env,
    connectorStore?: ConnectorStore,
): Promise<DisplayController> {
    let firstError: unknown;
    for (const loadBackend of listBackendLoaders(process.platform, environment)) {
        const backend = await loadBackend();
        if (!backend) continue;
        const controller = createDisplayController(backend, connectorStore);
        try {
            await controller.getScreens();
            return controller;
        } catch (error) {
            firstError ??= error;
            await controller.close();
        }
    }
    throw (
        firstError ??
        new DisplayError("No display system found. Start the helper inside an X11, GNOME, KDE or sway session.")
    );
}
