import { type DisplayServer, type Environment, readXrandrLayout, resetXorgLayout, startXorg } from "./displayServers";
import { type HelperProcess, type HelperProcessOptions, startHelperProcess } from "./helperProcess";
import { type PairedHelper, startPairedHelper } from "./pairedHelper";

export const INITIAL_GEOMETRY = ["2560x1440+0+0", "1920x1080+2560+0", "1280x720+4480+0"];
/** After DUMMY0 has switched to 720 lines. */
export const SHRUNK_GEOMETRY = ["1280x720+0+0", "1920x1080+1280+0", "1280x720+3200+0"];

/** Gives the calling test file one Xorg. After each test, its helpers are stopped and the layout is reset. */
export function setUpHelperSuite() {
    const helpers: HelperProcess[] = [];
    let xorg: DisplayServer;

    beforeAll(async () => {
        xorg = await startXorg();
    });
    afterEach(async () => {
        for (const helper of helpers.splice(0).reverse()) await helper.stop();
        await resetXorgLayout(xorg.environment);
    });
    afterAll(() => xorg?.stop());

    function registerHelper<Helper extends HelperProcess>(helper: Helper): Helper {
        helpers.push(helper);
        return helper;
    }

    return {
        getXorg: () => xorg,
        getEnvironment: (): Environment => xorg.environment,
        startHelper: (options?: HelperProcessOptions): Promise<HelperProcess> =>
            startHelperProcess(xorg.environment, options).then(registerHelper),
        startPairedHelper: (options?: HelperProcessOptions): Promise<PairedHelper> =>
            startPairedHelper(xorg.environment, options).then(registerHelper),
        /** The screens' rectangles according to `xrandr`. */
        async readGeometry(): Promise<string[]> {
            const screens = await readXrandrLayout(xorg.environment);
            return screens.map(({ width, height, x, y }) => `${width}x${height}+${x}+${y}`);
        },
    };
}
