export const MIN_TEXT_CONTRAST = 4.5;

/** Channels from 0 to 1. */
export type Rgb = number[];

export function mixColors(backdrop: Rgb, source: Rgb, alpha: number): Rgb {
    return backdrop.map((channel, index) => channel + (source[index] - channel) * alpha);
}

function getLuminance(color: Rgb): number {
    const [red, green, blue] = color.map((value) =>
        value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrast(...colors: [Rgb, Rgb]): number {
    const luminances = colors.map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
