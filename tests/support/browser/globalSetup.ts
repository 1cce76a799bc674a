import { startPreviewServer } from "./previewServer";

/** Workers inherit the environment, and with it the preview's origin. Returns the teardown function. */
export default async function setUpPreview(): Promise<() => Promise<void>> {
    const server = await startPreviewServer();
    process.env.REZMOTE_PREVIEW_ORIGIN = server.origin;
    return server.close;
}
