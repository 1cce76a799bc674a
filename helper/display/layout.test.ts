import { createEdid, createOutput, describeOutputs } from "../../tests/support/displayFixtures";

const createMonitor = (connector, overrides = {}) =>
    createOutput(connector, ["1920x1080@60"], { edid: createEdid({ name: "Studio 27" }), ...overrides });

const listIds = (connectors, history) =>
    describeOutputs(
        connectors.map((connector) => createMonitor(connector)),
        history,
    ).map(({ id }) => id);

describe("screen ids", () => {
    test("follow the monitor to another connector", () => {
        const history = new Map();

        expect(listIds(["DP-1"], history)).toEqual(listIds(["DP-3-1"], history));
    });

    test("follow monitors with different serials when their cables are swapped, across a restart", () => {
        const edids = [createEdid({ serial: 1 }), createEdid({ serial: 2 })];
        const listIdsOn = (connectors) =>
            describeOutputs(edids.map((edid, index) => createMonitor(connectors[index], { edid }))).map(({ id }) => id);

        expect(listIdsOn(["DP-1", "DP-2"])).toEqual(listIdsOn(["DP-2", "DP-1"]));
    });

    test.each(["DP-1", "DP-3"])("stay the same when a twin is plugged into %s", (twinConnector) => {
        const history = new Map();
        const [firstId] = listIds(["DP-2"], history);

        expect(listIds([twinConnector, "DP-2"], history)).toEqual([`${firstId}-2`, firstId]);
    });

    test("stay the same when the other twin is unplugged", () => {
        const history = new Map();
        const [, secondId] = listIds(["DP-1", "DP-2"], history);

        expect(listIds(["DP-2"], history)).toEqual([secondId]);
    });

    test("of twins survive a dock that renames both connectors", () => {
        const history = new Map();

        expect(listIds(["DP-7", "DP-8"], history)).toEqual(listIds(["DP-9", "DP-10"], history));
    });

    test("of twins do not depend on the order of the system's list", () => {
        expect(listIds(["DP-1", "DP-2"], new Map())).toEqual(listIds(["DP-2", "DP-1"], new Map()).reverse());
    });

    test("do not reveal the serial", () => {
        const [screen] = describeOutputs([createMonitor("DP-1", { identity: "ACME:Studio:SERIAL77" })]);

        expect(screen.id).toMatch(/^[0-9a-f]{12}$/);
    });
});

describe("screen names", () => {
    test.each([
        ["the EDID's name", {}, "Studio 27"],
        ["the system's name before the EDID's", { name: "Projector" }, "Projector"],
        ["a fixed name for a built-in panel", { isBuiltIn: true }, "Built-in display"],
        ["the connector without an EDID", { edid: undefined }, "DP-1"],
        ["the connector for a corrupt EDID", { edid: Buffer.alloc(128) }, "DP-1"],
    ])("use %s", (_description, overrides, expectedName) => {
        expect(describeOutputs([createMonitor("DP-1", overrides)])[0].name).toBe(expectedName);
    });

    test("number twins", () => {
        const screens = describeOutputs([createMonitor("DP-1"), createMonitor("DP-2")]);

        expect(screens.map(({ name }) => name)).toEqual(["Studio 27 (1)", "Studio 27 (2)"]);
    });
});

test("leaves out a screen that is off", () => {
    const screens = describeOutputs([createMonitor("DP-1", { currentModeId: null }), createMonitor("DP-2", { x: 50 })]);

    expect(screens).toMatchObject([{ name: "Studio 27", origin: [50, 0] }]);
});
