import "./environment";

import { cleanup, render } from "@testing-library/react-native";
import { Profiler } from "react";
import { Linking } from "react-native";

import { App } from "@/app/App";
import { dismissToast } from "@/components/ui/Toast";
import { createPreviewLink } from "@/domain/deepLink";
import { createFakeHelper, type FakeHelperOptions } from "@/dev/fakeHelper";

import { createTestAdapters, DEFAULT_ENDPOINT, type TestAdapters } from "../testAdapters";
import { advanceTime } from "./device";

export const COMPUTER_ID = "0b6f6c1e-3d0a-4c55-9a53-1f2f4e8d7a10";

export interface LaunchOptions extends FakeHelperOptions {
    /** True by default. Without a pairing the helper still runs, and discovery reports it. */
    isPaired?: boolean;
    /** Stored records by store name. `computerId` defaults to the paired computer. */
    records?: Record<string, object[]>;
    /** The link that starts the app. */
    url?: string;
    /** Runs before the app starts. */
    prepare?(context: { helper: ReturnType<typeof createFakeHelper>; phone: TestAdapters }): void;
}

/** Starts the app on a phone that shares a network with one fake helper, and waits until it is idle. */
export async function launchApp({ isPaired = true, records = {}, url, prepare, ...helperOptions }: LaunchOptions = {}) {
    const helper = createFakeHelper(helperOptions);
    const phone = createTestAdapters();
    const onRender = jest.fn();

    phone.attachHelper(helper);
    phone.setDiscoveredHelpers([{ ...DEFAULT_ENDPOINT, helperId: helper.helperId, name: helper.name }]);
    if (isPaired) phone.seedPairing(helper, { id: COMPUTER_ID });
    for (const [storeName, items] of Object.entries(records)) {
        phone.seedRecords({ [storeName]: items.map((item) => ({ computerId: COMPUTER_ID, ...item })) });
    }
    prepare?.({ helper, phone });

    async function start(initialUrl?: string): Promise<void> {
        // The toast library's store is module state, which a real restart would reset.
        dismissToast();
        jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl ?? null);
        await render(
            <Profiler id="app" onRender={onRender}>
                <App adapters={phone.adapters} />
            </Profiler>,
        );
        await advanceTime(0);
    }
    await start(url);

    return {
        helper,
        phone,
        /** Called for every React commit. */
        onRender,
        /** Closes the app and starts it again with the same storage. */
        async restart(initialUrl?: string): Promise<void> {
            await cleanup();
            await start(initialUrl);
        },
        getSentMessages: (type: string) => helper.receivedMessages.filter((message) => message.type === type),
        getCurrentModeIds: () => helper.getScreens().map(({ currentModeId }) => currentModeId),
    };
}

export function createModeLink(modeId: string, screenId = "s1"): string {
    return createPreviewLink({ computerId: COMPUTER_ID, screenId, modeId });
}

/** Starts on the Preview sheet for a mode of the Wide monitor, with Screens beneath it. */
export function launchOnPreview(modeId = "1280x720@60") {
    return launchApp({ url: createModeLink(modeId) });
}

/** A `prepare` option that adds "Office PC", which reports the same screen and mode ids. */
export function pairSecondComputer({ phone }: { phone: TestAdapters }): void {
    const helper = createFakeHelper({ helperId: "9d3b1f04-27c6-4e8a-b5d1-0c7a6e2f4b93", name: "Office PC" });
    phone.seedPairing(helper, { address: "192.168.1.30" });
}
