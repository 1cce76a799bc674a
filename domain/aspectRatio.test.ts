import { formatAspectRatio } from "./aspectRatio";

test.each([
    [1920, 1080, "16:9"],
    [1366, 768, "16:9"],
    [1920, 1200, "16:10"],
    [1280, 1024, "5:4"],
    [3440, 1440, "21:9"],
    [1080, 1920, "9:16"],
    [1512, 982, "1.54:1"],
])("%d × %d is %s", (width, height, expectedText) => {
    expect(formatAspectRatio({ width, height })).toBe(expectedText);
});
