import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { CONNECT_TIMEOUT_MS, DISCOVERY_TIMEOUT_MS } from "@/constants/timing";
import {
    advanceTime,
    enterText,
    getAnnouncements,
    getButton,
    launchApp,
    openPairingCode,
    perform,
    press,
    setAppState,
    submitCode,
} from "@/tests/support/rendered";
import { DEFAULT_ENDPOINT, hangingPeer } from "@/tests/support/testAdapters";

function launchUndiscovered() {
    return launchApp({ isPaired: false, prepare: ({ phone }) => phone.setDiscoveredHelpers([]) });
}

async function submitAddress(address, port = "") {
    await press("Add computer");
    await enterText("Address", address);
    await enterText("Port (optional)", port);
    await press("Continue");
}

describe("Add computer", () => {
    test("searches, then lists a helper with its name and address", async () => {
        const { helper, phone } = await launchUndiscovered();
        await press("Add computer");
        expect(screen.getByText("Searching…")).toBeOnTheScreen();

        const { helperId, name } = helper;
        await perform(() => phone.setDiscoveredHelpers([{ ...DEFAULT_ENDPOINT, helperId, name }]));

        expect(getButton("Studio desktop 192.168.1.24")).toBeOnTheScreen();
        expect(getAnnouncements()).toEqual(["1 computer found"]);
    });

    test("offers help when no helper is found", async () => {
        await launchUndiscovered();
        await press("Add computer");

        await advanceTime(DISCOVERY_TIMEOUT_MS);

        for (const text of ["No computers found", /start the helper/i, /same Wi-Fi/, /firewall/, /VPN/]) {
            expect(screen.getByText(text)).toBeOnTheScreen();
        }
    });

    test("marks a paired helper, and opens it without a code", async () => {
        await launchApp();
        await press("Add computer");

        await press(/^Studio desktop .* Paired$/);

        expect(screen.getByText("Online · 3 screens")).toBeOnTheScreen();
    });

    test("pairs through a typed address", async () => {
        const { helper } = await launchUndiscovered();

        await submitAddress(" WS://192,168,1,24:47630 ");
        await submitCode(helper.pairingCode);

        expect(screen.getByText("Online · 3 screens")).toBeOnTheScreen();
    });

    test.each([
        ["", "", "Enter the address that the helper shows"],
        ["192.168.1", "", "Enter an address like 192.168.1.24 or desktop.local"],
        ["example.com", "", "This address is outside the local network"],
        ["192.168.1.24", "70000", "Enter a port from 1 to 65535"],
    ])("refuses address %j with port %j without connecting", async (address, port, expectedError) => {
        const { phone } = await launchUndiscovered();

        await submitAddress(address, port);

        expect(screen.getByText(expectedError)).toBeOnTheScreen();
        expect(phone.openedEndpoints).toEqual([]);
    });

    test("a typed address that never answers is not reachable", async () => {
        const { phone } = await launchUndiscovered();
        phone.attachHelper(hangingPeer);

        await submitAddress(DEFAULT_ENDPOINT.address);
        expect(getButton("Continue")).toBeBusy();
        await advanceTime(CONNECT_TIMEOUT_MS);

        expect(screen.getByText("Helper not reachable")).toBeOnTheScreen();
        expect(getButton("Continue")).toBeEnabled();
    });

    describe("without local network access", () => {
        async function openWithoutAccess() {
            const app = await launchApp({
                isPaired: false,
                prepare: ({ phone }) => phone.setLocalNetworkAccess("denied"),
            });
            await press("Add computer");
            return app;
        }

        test("explains the permission and links to the system settings", async () => {
            await openWithoutAccess();
            expect(screen.getByText(/needs it to find your computer/)).toBeOnTheScreen();

            await press("Open settings");

            expect(Linking.openSettings).toHaveBeenCalledTimes(1);
        });

        test("checks again on return from the system settings", async () => {
            const { phone } = await openWithoutAccess();

            await setAppState("background");
            phone.setLocalNetworkAccess("granted");
            await setAppState("active");

            expect(getButton(/^Studio desktop/)).toBeOnTheScreen();
        });
    });
});

describe("Pairing code", () => {
    async function openCodeScreen() {
        const app = await launchApp({ isPaired: false });
        await openPairingCode();
        return app;
    }

    test.each(["123 456", "123-456"])("accepts the pasted code %j", async (code) => {
        await openCodeScreen();

        await submitCode(code);

        expect(screen.getByText("Online · 3 screens")).toBeOnTheScreen();
    });

    test("refuses a short code without connecting", async () => {
        const { phone } = await openCodeScreen();

        await submitCode("123");

        expect(screen.getByText("The code has 6 digits")).toBeOnTheScreen();
        expect(phone.openedEndpoints).toEqual([]);
    });

    test("a digit typed after a wrong code starts a new code", async () => {
        await openCodeScreen();
        await submitCode("000000");
        expect(screen.getByText("4 tries left")).toBeOnTheScreen();

        await enterText("Pairing code", "0000001");

        expect(screen.getByLabelText("Pairing code")).toHaveDisplayValue("1");
        expect(screen.queryByText("Code did not match")).toBeNull();
    });

    test("the lockout keeps counting down after leaving the screen", async () => {
        await openCodeScreen();
        for (const digit of "12345") await submitCode(digit.repeat(6));
        expect(screen.getByText("Try again in 60 s")).toBeOnTheScreen();

        await press("Back");
        await advanceTime(20_000);
        await press(/^Studio desktop/);

        expect(screen.getByText("Try again in 40 s")).toBeOnTheScreen();
        expect(screen.getByLabelText("Pairing code")).toBeDisabled();
    });

    test("says when pairing is not open on the computer", async () => {
        const { helper } = await openCodeScreen();
        helper.setPairingOpen(false);

        await submitCode(helper.pairingCode);

        expect(screen.getByText("Pairing is not open on the computer")).toBeOnTheScreen();
    });

    test("says when the helper is not reachable, and keeps the code", async () => {
        const { helper } = await openCodeScreen();
        helper.stop();

        await submitCode(helper.pairingCode);

        expect(screen.getByText("Helper not reachable")).toBeOnTheScreen();
        expect(screen.getByLabelText("Pairing code")).toHaveDisplayValue(helper.pairingCode);
    });
});
