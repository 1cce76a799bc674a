import koffi, { type LibraryHandle } from "koffi";

export type Pointer = bigint;
export type FrameworkName = "AppKit" | "ColorSync" | "CoreFoundation" | "CoreGraphics" | "libobjc";
export type LoadFramework = (name: FrameworkName) => LibraryHandle;

/** With `libraryPath`, that one library supplies the symbols of every framework. */
export function createFrameworkLoader(libraryPath?: string): LoadFramework {
    return (name) => {
        const systemPath =
            name === "libobjc" ? "/usr/lib/libobjc.A.dylib" : `/System/Library/Frameworks/${name}.framework/${name}`;
        return koffi.load(libraryPath ?? systemPath);
    };
}
