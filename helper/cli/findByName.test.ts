import { createDeskScreens } from "../../dev/fakeDesk";
import { findClient, findScreen } from "./findByName";

const screens = createDeskScreens();
const clients = [
    { clientId: "0b6f7c1e-2d0a-4c55-8a7e-3f9d1b2c4e60", name: "Family’s iPad" },
    { clientId: "aaaa1111-2d0a-4c55-8a7e-3f9d1b2c4e60", name: "Pixel 9" },
    { clientId: "bbbb2222-2d0a-4c55-8a7e-3f9d1b2c4e60", name: "Pixel 9" },
];

test.each([
    ["s2", "s2"],
    ["3", "s3"],
    ["MAIN", "s1"],
    [" living  room tv ", "s3"],
    ["built-in", "s2"],
])("screen %j is %s", (text, expectedId) => {
    expect(findScreen(screens, text).id).toBe(expectedId);
});

test("a part of several screen names lists them", () => {
    expect(() => findScreen(screens, "in")).toThrow("Choose 2 (Built-in display), 3 (Living room TV).");
});

test.each(["4", "projector", ""])("screen %j is not connected", (text) => {
    expect(() => findScreen(screens, text)).toThrow("Screen not connected");
});

test.each([clients[0].clientId, "0B6F", "family's ipad"])("phone %j is found", (text) => {
    expect(findClient(clients, text)).toBe(clients[0]);
});

test("a name that two phones share lists their ids", () => {
    expect(() => findClient(clients, "Pixel 9")).toThrow("Choose by id: aaaa1111, bbbb2222.");
});

test.each(["", "0", "Family"])("%j is too little to revoke a phone", (text) => {
    expect(() => findClient(clients, text)).toThrow("No paired phone");
});
