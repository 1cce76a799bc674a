import { createHandshakeLimiter } from "./handshakeLimiter";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function addConnections(addresses) {
    const closedIndexes = [];
    const limiter = createHandshakeLimiter((index) => closedIndexes.push(index));
    addresses.forEach((address, index) => limiter.add(index, address));
    return closedIndexes;
}

test("a ninth connection closes the oldest from its own address", () => {
    expect(addConnections(["10.0.0.1", ...Array(9).fill("10.0.0.2")])).toEqual([1]);
});

test("a 65th connection closes the oldest of all", () => {
    expect(addConnections(Array.from({ length: 65 }, (_, index) => `10.0.0.${index}`))).toEqual([0]);
});
