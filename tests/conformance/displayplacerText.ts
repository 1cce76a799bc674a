import { IO_FLAGS } from "../../helper/backends/macos/toOutput";
import type { QuartzDisplay, QuartzMode } from "../../helper/backends/macos/types";

/** The text says only whether a mode is scaled, and macOS then renders at twice its size. */
function createMode(id: string, size: string, rate: string, isScaled: boolean): QuartzMode {
    const [width, height] = size.split("x").map(Number);
    const scale = isScaled ? 2 : 1;
    return {
        id,
        width,
        height,
        pixelWidth: width * scale,
        pixelHeight: height * scale,
        refreshHz: Number(rate) || 0,
        ioFlags: IO_FLAGS.valid | IO_FLAGS.safe,
        isUsableForDesktop: true,
    };
}

/** Rebuilds what CoreGraphics reports, and each display's description, from the output of `displayplacer list`. */
export function parseDisplayplacerText(text: string): { display: QuartzDisplay; name: string }[] {
    const sections = text.split(/^(?=Persistent screen id:)/m).filter((section) => section.startsWith("Persistent"));
    return sections.map((section) => {
        const readField = (label: string): string => new RegExp(`^${label}: (.*)`, "m").exec(section)?.[1] ?? "";
        const [x, y] = readField("Origin").match(/-?\d+/g)?.map(Number) ?? [0, 0];
        const rows = [...section.matchAll(/mode (\d+): res:(\d+x\d+)(?: hz:(\S+))?(.*)/g)];
        const display = {
            uuid: readField("Persistent screen id"),
            vendorNumber: 0,
            modelNumber: 0,
            serialNumber: Number(readField("Serial screen id").slice(1)),
            isBuiltIn: readField("Type").includes("built in"),
            isMain: readField("Origin").includes("main display"),
            rotationDegrees: parseInt(readField("Rotation"), 10),
            x,
            y,
            currentMode: createMode(
                "current",
                readField("Resolution"),
                readField("Hertz"),
                readField("Scaling") === "on",
            ),
            modes: rows.map(([, id, size, rate, flags]) => createMode(id, size, rate, flags.includes("scaling:on"))),
        };
        return { display, name: readField("Type") };
    });
}
