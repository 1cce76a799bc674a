import { addDays } from "date-fns/addDays";
import fc from "fast-check";

import { createKnownScreen, PROPERTY_OPTIONS } from "@/tests/support/domainFixtures";

import { isRetentionExpired, trackScreenPresence } from "./retention";

const START_TIME = new Date(2026, 2, 2, 9, 30).getTime();

test("a screen is missing since the first message after the last one that had it", () => {
    fc.assert(
        fc.property(fc.array(fc.boolean()), (laterPresences) => {
            const presences = [true, ...laterPresences];
            const knownScreens = presences.reduce(
                (knownScreens, isPresent, time) =>
                    trackScreenPresence(knownScreens, "c1", isPresent ? ["s1"] : [], time),
                [],
            );
            const missingSince = presences.at(-1) ? null : presences.lastIndexOf(true) + 1;
            expect(knownScreens).toEqual([createKnownScreen({ missingSince })]);
        }),
        PROPERTY_OPTIONS,
    );
});

test("another computer's message does not mark a screen as missing", () => {
    expect(trackScreenPresence([createKnownScreen()], "c2", [], START_TIME)).toEqual([createKnownScreen()]);
});

test("data expires exactly 90 days after the screen went missing", () => {
    const known = createKnownScreen({ missingSince: START_TIME });
    const expiryTime = addDays(START_TIME, 90).getTime();

    expect(isRetentionExpired(known, expiryTime - 1)).toBe(false);
    expect(isRetentionExpired(known, expiryTime)).toBe(true);
});

test("a time before the screen went missing expires nothing", () => {
    expect(isRetentionExpired(createKnownScreen({ missingSince: START_TIME }), 0)).toBe(false);
});

test("a connected screen never expires", () => {
    expect(isRetentionExpired(createKnownScreen(), START_TIME)).toBe(false);
});
