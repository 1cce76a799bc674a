export interface ScreenSummary {
    name: string;
    isMain: boolean;
    geometry: string;
    currentModeId: string;
    modeCount: number;
    hiDpiCount: number;
    tvCount: number;
    interlacedCount: number;
    nativeCount: number;
    recommendedIds: string[];
    /** The rates of the progressive modes with 1920x1080 pixels, in the system's order. */
    rates1080: number[];
}

type RequiredField = "name" | "geometry" | "currentModeId" | "modeCount";

function createSummary(fields: Pick<ScreenSummary, RequiredField> & Partial<ScreenSummary>): ScreenSummary {
    const zeroCounts = { hiDpiCount: 0, tvCount: 0, interlacedCount: 0, nativeCount: 0 };
    return { isMain: false, ...zeroCounts, recommendedIds: [], rates1080: [], ...fields };
}

/** A screen that is `off` is described as if it were on in its first mode. */
export const EXPECTED_LISTINGS: Record<string, { on: ScreenSummary[]; off?: ScreenSummary[] } | undefined> = {
    "xrandr/query_4k_tv_interlaced.txt": {
        on: [
            createSummary({
                name: "Built-in display",
                isMain: true,
                geometry: "1920x1080+0+0",
                currentModeId: "1920x1080@60.02",
                modeCount: 83,
                nativeCount: 6,
                recommendedIds: ["1920x1080@60.02"],
                rates1080: [60.02, 60.01, 59.97, 59.96, 59.93, 48.02],
            }),
        ],
        off: [
            createSummary({
                name: "HDMI-2",
                geometry: "4096x2160+0+0",
                currentModeId: "4096x2160@30",
                modeCount: 36,
                tvCount: 30,
                interlacedCount: 6,
                rates1080: [60, 50, 59.94, 30, 25, 24, 29.97, 23.98],
            }),
        ],
    },
    "xrandr/props_dual_1080p_edid.txt": {
        on: [
            createSummary({
                name: "Built-in display",
                isMain: true,
                geometry: "1920x1080+1920+0",
                currentModeId: "1920x1080@60.01",
                modeCount: 16,
                nativeCount: 1,
                recommendedIds: ["1920x1080@60.01"],
                rates1080: [60.01],
            }),
            createSummary({
                name: "S24C350",
                geometry: "1920x1080+0+0",
                currentModeId: "1920x1080@60",
                modeCount: 30,
                nativeCount: 3,
                recommendedIds: ["1920x1080@60"],
                rates1080: [60, 50, 59.94],
            }),
        ],
    },
    "gnome/gnome46_qemu_two_outputs.txt": {
        on: [
            createSummary({
                name: "QEMU Monitor",
                isMain: true,
                geometry: "1280x800+0+0",
                currentModeId: "1280x800@74.994",
                modeCount: 1,
                nativeCount: 1,
                recommendedIds: ["1280x800@74.994"],
            }),
            createSummary({
                name: "droppix",
                geometry: "1280x800+1280+0",
                currentModeId: "1280x800@59.91",
                modeCount: 1,
                nativeCount: 1,
                recommendedIds: ["1280x800@59.91"],
            }),
        ],
    },
    "kscreen/virtual_4k120_disabled_tv.json": {
        on: [
            createSummary({
                name: "Virtual-1",
                isMain: true,
                geometry: "1536x864+0+0",
                currentModeId: "3840x2160@120",
                modeCount: 4,
                hiDpiCount: 4,
                nativeCount: 1,
                recommendedIds: ["3840x2160@120"],
            }),
        ],
        off: [
            createSummary({
                name: "HDMI-A-1",
                geometry: "1920x1080+0+0",
                currentModeId: "3840x2160@60",
                modeCount: 3,
                hiDpiCount: 3,
                nativeCount: 3,
                recommendedIds: ["3840x2160@60"],
            }),
        ],
    },
    "sway/tv_4k_inactive_laptop.json": {
        on: [
            createSummary({
                name: "49'TV",
                geometry: "1536x864+0+0",
                currentModeId: "1920x1080@60",
                modeCount: 30,
                hiDpiCount: 30,
                rates1080: [60, 59.94, 50, 30, 29.97, 25, 24, 23.976],
            }),
        ],
        off: [
            createSummary({
                name: "Built-in display",
                geometry: "1920x1080+0+0",
                currentModeId: "1920x1080@60.02",
                modeCount: 2,
                rates1080: [60.02, 48.016],
            }),
        ],
    },
    "displayplacer/macbook_two_ultrawides_427_modes.txt": {
        on: [
            createSummary({
                name: "49 inch external screen (1)",
                isMain: true,
                geometry: "5120x1440+0+0",
                currentModeId: "5120x1440@120",
                modeCount: 109,
                hiDpiCount: 60,
                rates1080: [120, 60, 120, 60],
            }),
            createSummary({
                name: "Built-in display",
                geometry: "1800x1169+5120+2152",
                currentModeId: "3600x2338@120_2x",
                modeCount: 132,
                hiDpiCount: 72,
            }),
            createSummary({
                name: "49 inch external screen (2)",
                geometry: "5120x1440+0+1440",
                currentModeId: "5120x1440@120",
                modeCount: 121,
                hiDpiCount: 65,
                rates1080: [120, 60, 120, 60],
            }),
        ],
    },
};

export const EXPECTED_EDIDS: Record<string, { name?: string; nativeSize: string; preferredHz: number } | undefined> = {
    "edid/tv_lg_4k.bin": { name: "LG TV SSCR2", nativeSize: "3840x2160", preferredHz: 60 },
    "edid/monitor_gigabyte_m28u_4k.bin": { name: "M28U", nativeSize: "3840x2160", preferredHz: 60 },
    "edid/laptop_boe_2256x1504.bin": { name: undefined, nativeSize: "2256x1504", preferredHz: 60 },
    "edid/ultrawide_samsung_g9.bin": { name: "LC49G95T", nativeSize: "5120x1440", preferredHz: 119.97 },
};
