import type { Size } from "@rezmote/protocol";

import { findLargestSize } from "./sizes";

export interface Timing extends Size {
    refreshHz: number;
}

export interface Edid {
    /** Manufacturer, product, serials and date. Twins without a real serial share it. */
    identity: string;
    name: string | undefined;
    preferredTiming: Timing | undefined;
    nativeSize: Size | undefined;
}

const BLOCK_LENGTH = 128;
const HEADER = Buffer.from("00ffffffffffff00", "hex");
const DESCRIPTOR_OFFSETS = [54, 72, 90, 108];
const DESCRIPTOR_LENGTH = 18;
const DESCRIPTOR_TAG = { serial: 0xff, name: 0xfc };
const DISPLAY_ID_EXTENSION_TAG = 0x70;
/** Type I (DisplayID 1) and type VII (DisplayID 2) timings have their sizes at the same offsets. */
const DISPLAY_ID_TIMING_TAGS = [0x03, 0x22];
const DISPLAY_ID_TIMING_LENGTH = 20;

function splitIntoChunks(bytes: Buffer, length: number): Buffer[] {
    const chunkCount = Math.floor(bytes.length / length);
    return Array.from({ length: chunkCount }, (_, index) => bytes.subarray(index * length, (index + 1) * length));
}

function readText(descriptors: Buffer[], tag: number): string | undefined {
    const descriptor = descriptors.find((bytes) => bytes.readUInt16LE(0) === 0 && bytes[3] === tag);
    const [line] = descriptor?.toString("latin1", 5).split(/[\n\0]/) ?? [];
    return line?.replace(/[^ -~]/g, "").trim() || undefined;
}

function readDetailedTiming(descriptor: Buffer): Timing | undefined {
    const readLength = (lowOffset: number, highOffset: number, highShift: number): number =>
        descriptor.readUInt8(lowOffset) | (((descriptor.readUInt8(highOffset) >> highShift) & 0xf) << 8);
    const pixelClockHz = descriptor.readUInt16LE(0) * 10_000;
    const width = readLength(2, 4, 4);
    const fieldHeight = readLength(5, 7, 4);
    if (pixelClockHz === 0 || width === 0 || fieldHeight === 0) return undefined;
    const isInterlaced = (descriptor.readUInt8(17) & 0x80) !== 0;
    return {
        width,
        height: isInterlaced ? fieldHeight * 2 : fieldHeight,
        refreshHz: pixelClockHz / ((width + readLength(3, 4, 0)) * (fieldHeight + readLength(6, 7, 0))),
    };
}

function readDisplayIdSizes(block: Buffer): Size[] {
    const section = block.subarray(5, 5 + block.readUInt8(2));
    const sizes: Size[] = [];
    for (let offset = 0; offset + 3 <= section.length; offset += 3 + section.readUInt8(offset + 2)) {
        if (!DISPLAY_ID_TIMING_TAGS.includes(section.readUInt8(offset))) continue;
        const payload = section.subarray(offset + 3, offset + 3 + section.readUInt8(offset + 2));
        for (const timing of splitIntoChunks(payload, DISPLAY_ID_TIMING_LENGTH)) {
            sizes.push({ width: timing.readUInt16LE(4) + 1, height: timing.readUInt16LE(12) + 1 });
        }
    }
    return sizes;
}

/** Returns undefined for bytes that are not an EDID. Checksums are ignored, since real monitors get them wrong. */
export function parseEdid(edidBytes: Uint8Array): Edid | undefined {
    const [baseBlock, ...extensionBlocks] = splitIntoChunks(Buffer.from(edidBytes), BLOCK_LENGTH);
    if (!baseBlock?.subarray(0, HEADER.length).equals(HEADER)) return undefined;

    const descriptors = DESCRIPTOR_OFFSETS.map((offset) => baseBlock.subarray(offset, offset + DESCRIPTOR_LENGTH));
    const preferredTiming = descriptors.map(readDetailedTiming).find((timing) => timing !== undefined);
    // The base block cannot express a width above 4095, so a wider panel states its size in a DisplayID extension.
    const sizes = [
        ...(preferredTiming ? [{ width: preferredTiming.width, height: preferredTiming.height }] : []),
        ...extensionBlocks.filter((block) => block[0] === DISPLAY_ID_EXTENSION_TAG).flatMap(readDisplayIdSizes),
    ];
    return {
        identity: `${baseBlock.toString("hex", 8, 18)}:${readText(descriptors, DESCRIPTOR_TAG.serial) ?? ""}`,
        name: readText(descriptors, DESCRIPTOR_TAG.name),
        preferredTiming,
        nativeSize: findLargestSize(sizes),
    };
}
