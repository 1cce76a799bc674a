import { randomUUID } from "node:crypto";

import { createDeskScreens } from "@/dev/fakeDesk";

import { pairServedHelper } from "../support/browser/seedApp";
import { enterPairingCode, getButton, openComputer, pressButton, swipeLeft } from "../support/browser/userActions";
import { describeVariants, test } from "./capture";

const LONG_NAME = "Conference room workstation, third floor";

describeVariants(() => {
    test("Computers", async ({ page, openApp, startFakeHelper, capture }) => {
        const names = ["Studio desktop", "Work laptop", "Media PC", LONG_NAME];
        const helpers = await Promise.all(names.map((name) => startFakeHelper({ name, helperId: randomUUID() })));
        const pairings = helpers.map(pairServedHelper);
        helpers[1].setSilent(true);
        helpers[2].stop();
        helpers[3].revokeClients();
        const screens = createDeskScreens().slice(0, 1);
        const screenCache = pairings.map(({ computer }) => ({ computerId: computer.id, screens, cachedAt: 0 }));
        await openApp(pairings, { screenCache });
        await capture("computers", "Online · 3 screens");

        await swipeLeft(page, getButton(page, /^Media PC/));
        await capture("computers-swiped", "Forget");
        await pressButton(page, "Rename");
        await page.getByLabel("Name", { exact: true }).fill(`${LONG_NAME}, east wing`);
        await pressButton(page, "Save");
        await capture("computers-rename", "Use 40 characters or fewer");
        await pressButton(page, "Cancel");
        await swipeLeft(page, getButton(page, /^Media PC/));
        await pressButton(page, "Forget");
        await capture("computers-forget", "Forget Media PC?");
        await pressButton(page, "Cancel");

        await pressButton(page, new RegExp(`^${LONG_NAME}`));
        await capture("screens-needs-pairing", "This computer needs pairing again");
        await pressButton(page, "Pair again");
        await enterPairingCode(page, helpers[3].pairingCode);
        await capture("pairing-replace", "This replaces its pairing key");
    });

    test("Computers with damaged storage", async ({ openDesk, capture }) => {
        await openDesk(() => ({ labels: [{ customLabel: 7 }] }));
        await capture("computers-damaged-storage", "Some saved data was damaged");
    });

    test("Add computer without a helper", async ({ page, openApp, discovery, capture }) => {
        await openApp();
        await capture("computers-empty", "No computer paired");
        await pressButton(page, "Add computer");
        await capture("add-searching", "Searching…");
        await capture("add-none-found", "No computers found");
        await page.getByLabel("Address").fill("example.com");
        await pressButton(page, "Continue");
        await capture("add-address-error", "outside the local network");

        discovery.access = "denied";
        await pressButton(page, "Back");
        await pressButton(page, "Add computer");
        await capture("add-permission-denied", "Local network access is off");
    });

    test("Add computer with helpers", async ({ page, openDesk, startFakeHelper, capture }) => {
        const laptop = await startFakeHelper({ name: "Work laptop", helperId: randomUUID() });
        await openDesk();
        await pressButton(page, "Add computer");
        await capture("add-found", "Work laptop");
        await pressButton(page, /^Work laptop/);
        await page.getByLabel("Pairing code").fill("481");
        await capture("pairing-code", "Enter the pairing code");

        laptop.setPairingOpen(false);
        await enterPairingCode(page, "481902");
        await capture("pairing-closed", "Pairing is not open on the computer");
        laptop.setPairingOpen(true);
        laptop.stop();
        await pressButton(page, "Pair");
        await capture("pairing-unreachable", "Helper not reachable");
        laptop.start();

        await pressButton(page, "Pair");
        await capture("pairing-wrong-code", "4 tries left");
        for (const remainingText of ["3 tries left", "2 tries left", "1 try left", "Try again in"]) {
            await pressButton(page, "Pair");
            await page.getByText(remainingText).waitFor();
        }
        await capture("pairing-locked-out", "Code did not match");
    });

    test("Settings", async ({ page, openDesk, fakeHelper, capture }) => {
        await openDesk();
        await pressButton(page, "Appearance and about");
        await capture("appearance-and-about", "Privacy");
        await pressButton(page, "Back");

        await openComputer(page);
        await pressButton(page, "Settings");
        await page.getByRole("switch", { name: "Start helper at login" }).click();
        await capture("settings", "Recent list length");
        fakeHelper.setLaunchAtLoginError("The login item could not be removed");
        await page.getByRole("switch", { name: "Start helper at login" }).click();
        await capture("settings-login-error", "could not be removed");
        await pressButton(page, "Clear recents");
        await capture("settings-clear-recents", "Clear recents?");
        await pressButton(page, "Cancel");
        await pressButton(page, "Reset all labels");
        await capture("settings-reset-labels", "Reset all labels?");
    });

    test("Error boundary", async ({ page, openApp, fakeHelper, pageGuard, capture }) => {
        // No date has this timestamp, so formatting the time at which the computer was last seen throws.
        const pairing = pairServedHelper(fakeHelper);
        pairing.computer.lastSeenAt = Number.MAX_SAFE_INTEGER;
        pageGuard.allowError(/Invalid time value/);
        fakeHelper.stop();
        await openApp([pairing]);
        await pressButton(page, /^Studio desktop, Offline/);
        await capture("error-boundary", "Something went wrong");
    });
});
