import fc from "fast-check";

import { createModeRecord, PROPERTY_OPTIONS } from "@/tests/support/domainFixtures";

import { addRecent, trimRecents } from "./recents";
import { isSameScreen } from "./records";

const getModeIds = (recents) => recents.map(({ modeId }) => modeId);

test("reselecting a mode makes it the newest", () => {
    const recents = ["a", "b", "c"].map((modeId) => createModeRecord(modeId));
    expect(getModeIds(addRecent(recents, createModeRecord("a"), 5))).toEqual(["b", "c", "a"]);
});

test("trimming leaves other computers alone", () => {
    const createRecents = (computerId) => ["a", "b", "c", "d"].map((id) => createModeRecord(id, { computerId }));
    const recents = trimRecents([...createRecents("c1"), ...createRecents("c2")], "c1", 3);
    expect(getModeIds(recents)).toEqual(["b", "c", "d", "a", "b", "c", "d"]);
});

test("each screen holds its latest distinct selections, whatever their timestamps", () => {
    const selection = fc.record({
        computerId: fc.constantFrom("c1", "c2"),
        screenId: fc.constantFrom("s1", "__proto__"),
        modeId: fc.constantFrom(..."abcdefghijkl"),
        selectedAt: fc.nat(),
    });
    const selections = fc.array(selection, { minLength: 1, maxLength: 80, size: "max" });
    fc.assert(
        fc.property(selections, fc.integer({ min: 3, max: 10 }), (selections, recentLimit) => {
            const getNewestFirst = (records) =>
                getModeIds(records.filter((record) => isSameScreen(record, selections[0]))).reverse();
            const recents = selections.reduce((recents, selection) => addRecent(recents, selection, recentLimit), []);
            expect(getNewestFirst(recents)).toEqual([...new Set(getNewestFirst(selections))].slice(0, recentLimit));
        }),
        PROPERTY_OPTIONS,
    );
});
