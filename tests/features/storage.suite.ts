import { screen } from "@testing-library/react-native";

import {
    applyMode,
    createLabel,
    getComputerRow,
    getModeRow,
    getRecentChips,
    hideMode,
    launchApp,
    openModeList,
    openPairingCode,
    pairSecondComputer,
    press,
    queryModeRow,
    saveLabel,
    submitCode,
} from "@/tests/support/rendered";

const LABELS_KEY = "rezmote.labels";

/** From the Mode list. */
async function changePreferences() {
    await applyMode("1600 × 900");
    await saveLabel("1280 × 720", "Presenting");
    await hideMode("800 × 600");
}

describe("Stored data", () => {
    test("the pairing, labels, hidden modes and recents survive a restart", async () => {
        const { helper, restart } = await launchApp({ isPaired: false });
        await openPairingCode();
        await submitCode(helper.pairingCode);
        await press(/^Wide monitor · /);
        await changePreferences();

        await restart();

        expect(getComputerRow()).toHaveAccessibleName(/Online/);
        await openModeList();
        expect(getRecentChips()).toEqual(["1600 × 900"]);
        expect(getModeRow("1280 × 720")).toHaveAccessibleName(/Presenting/);
        expect(queryModeRow("800 × 600")).toBeNull();
    });

    test("two computers with the same screen and mode ids share nothing", async () => {
        await launchApp({ prepare: pairSecondComputer });
        await openModeList("Wide monitor", "Studio desktop");
        await changePreferences();
        await press("Back");
        await press("Back");

        await openModeList("Wide monitor", "Office PC");

        expect(getRecentChips()).toEqual([]);
        expect(getModeRow("1280 × 720")).toHaveAccessibleName("1280 × 720 · 60 Hz");
        expect(getModeRow("800 × 600")).toHaveAccessibleName("800 × 600 · 60 Hz");
        expect(getModeRow("2560 × 1440 · 144 Hz")).toHaveAccessibleName(/Current$/);
    });
});

describe("Storage problems", () => {
    test("an invalid record is reported and the other records stay", async () => {
        await launchApp({ records: { labels: [{ screenId: 7 }, createLabel("1280x720@60", "Presenting")] } });
        expect(screen.getByText("Some saved data was damaged")).toBeOnTheScreen();

        await press("Dismiss");

        expect(screen.queryByText("Some saved data was damaged")).toBeNull();
        await openModeList();
        expect(getModeRow("1280 × 720")).toHaveAccessibleName(/Presenting/);
    });

    test.each([
        [
            "Saved data is from a newer Rezmote",
            (storage) => storage.items.set(LABELS_KEY, JSON.stringify({ version: 2, state: { records: [] } })),
        ],
        ["Saved data could not be read", (storage) => storage.failReads((key) => key === LABELS_KEY)],
    ])("shows “%s” and still connects", async (expectedText, breakStorage) => {
        await launchApp({ prepare: ({ phone }) => breakStorage(phone.keyValueStorage) });

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
        expect(getComputerRow()).toHaveAccessibleName(/Online/);
    });

    test("a failed write is shown where it happens, and Try again saves it", async () => {
        const { phone } = await launchApp();
        await openModeList();
        phone.keyValueStorage.failWrites();

        await saveLabel("1280 × 720", "Presenting");
        expect(screen.getByText("Changes could not be saved on this phone")).toBeOnTheScreen();
        phone.keyValueStorage.clearFailures();
        await press("Try again");

        expect(phone.keyValueStorage.items.get(LABELS_KEY)).toContain("Presenting");
    });
});
