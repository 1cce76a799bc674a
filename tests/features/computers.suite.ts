import { screen } from "@testing-library/react-native";

import {
    advanceTime,
    COMPUTER_ID,
    createLabel,
    enterText,
    getComputerRow,
    getModeRow,
    launchApp,
    openScreens,
    perform,
    press,
    runAccessibilityAction,
    setAppState,
    submitCode,
} from "@/tests/support/rendered";

describe("Computers", () => {
    test("a computer is connecting until its helper answers", async () => {
        const { helper } = await launchApp({ prepare: ({ helper }) => helper.setSilent(true) });
        expect(getComputerRow()).toHaveAccessibleName("Studio desktop, Connecting");

        await perform(() => helper.setSilent(false));

        expect(getComputerRow()).toHaveAccessibleName("Studio desktop, Online · 3 screens");
    });

    test("a closed socket reads Connecting until the first retry fails", async () => {
        const { helper } = await launchApp();

        await perform(helper.stop);
        expect(getComputerRow()).toHaveAccessibleName(/Connecting/);

        await advanceTime(1000);
        expect(getComputerRow()).toHaveAccessibleName(/Offline/);
    });

    test("returning to the app reconnects without waiting for the backoff", async () => {
        const { helper } = await launchApp({ prepare: ({ helper }) => helper.stop() });
        await setAppState("background");
        helper.start();

        await setAppState("active");

        expect(getComputerRow()).toHaveAccessibleName(/Online/);
    });

    test("Rename stores the trimmed name", async () => {
        await launchApp();

        await runAccessibilityAction(getComputerRow(), "Rename");
        await enterText("Name", "  Office  ");
        await press("Save");

        expect(getComputerRow("Office")).toHaveAccessibleName("Office, Online · 3 screens");
        expect(screen.queryByText("Rename computer")).toBeNull();
    });

    test.each([
        ["only spaces", "   ", "Enter a name"],
        ["41 characters", "a".repeat(41), "Use 40 characters or fewer"],
    ])("Rename refuses %s and keeps the text", async (_description, name, expectedError) => {
        await launchApp();

        await runAccessibilityAction(getComputerRow(), "Rename");
        await enterText("Name", name);
        await press("Save");

        expect(screen.getByText(expectedError)).toBeOnTheScreen();
        expect(screen.getByLabelText("Name").props.value).toBe(name);
    });

    test("Forget unpairs, and deletes the secret, the stored data and the Quick panel's content", async () => {
        const { helper, phone } = await launchApp({ records: { labels: [createLabel("1280x720@60", "Presenting")] } });

        await runAccessibilityAction(getComputerRow(), "Forget");
        await press("Forget computer");

        expect(screen.getByText("No computer paired")).toBeOnTheScreen();
        expect(helper.getClients()).toEqual([]);
        expect(phone.secretStorage.items.size).toBe(0);
        expect([...phone.keyValueStorage.items.values()].join()).not.toContain(COMPUTER_ID);
        expect(phone.quickPanelSnapshots.at(-1).kind).toBe("message");
    });

    test("cancelling Forget keeps the pairing", async () => {
        const { helper } = await launchApp();

        await runAccessibilityAction(getComputerRow(), "Forget");
        await press("Cancel");

        expect(getComputerRow()).toHaveAccessibleName(/Online/);
        expect(helper.getClients()).toHaveLength(1);
    });

    test("Forget keeps the computer and says so when its secret cannot be deleted", async () => {
        const { phone } = await launchApp();
        phone.secretStorage.failWrites();

        await runAccessibilityAction(getComputerRow(), "Forget");
        await press("Forget computer");

        expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
        expect(getComputerRow()).toBeOnTheScreen();
    });

    test.each([
        ["the phone lost its secret", ({ phone }) => phone.secretStorage.items.clear()],
        ["the helper revoked the phone", ({ helper }) => helper.revokeClients()],
    ])("pairing again after %s keeps the labels", async (_cause, prepare) => {
        const { helper } = await launchApp({ prepare, records: { labels: [createLabel("1280x720@60", "Demo")] } });
        expect(getComputerRow()).toHaveAccessibleName(/Pair again/);

        await openScreens();
        await press("Pair again");
        await submitCode(helper.pairingCode);
        await press("Replace pairing");

        expect(screen.getByText("Online · 3 screens")).toBeOnTheScreen();
        await press(/^Wide monitor · /);
        expect(getModeRow("1280 × 720")).toHaveAccessibleName(/Demo/);
    });
});
