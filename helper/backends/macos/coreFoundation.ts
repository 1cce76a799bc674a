import koffi, { type LibraryHandle } from "koffi";
import type { LoadFramework, Pointer } from "./frameworks";

const ENCODING_UTF8 = 0x08000100;
const MAX_STRING_BYTES = 1024;

export interface CoreFoundation {
    retain(object: Pointer): Pointer;
    release(object: Pointer): void;
    /** Passes the result of a Copy or Create function to `read`, then releases it. Returns `undefined` for NULL. */
    consumeObject<Result>(object: Pointer | null, read: (object: Pointer) => Result): Result | undefined;
    /** The elements stay valid only as long as `array` does. */
    readArray(array: Pointer): Pointer[];
    readString(string: Pointer): string;
    readUuid(uuid: Pointer): string | undefined;
    /** Creates the dictionary `{ [key]: true }`, which the caller releases. */
    createOptionDictionary(key: Pointer): Pointer;
}

export function readPointerConstant(library: LibraryHandle, symbolName: string): Pointer {
    return koffi.decode(library.symbol(symbolName), "void *");
}

export function bindCoreFoundation(loadFramework: LoadFramework): CoreFoundation {
    const library = loadFramework("CoreFoundation");
    const release = library.func("void CFRelease(void *object)");
    const getCount = library.func("long CFArrayGetCount(void *array)");
    const getValueAtIndex = library.func("void *CFArrayGetValueAtIndex(void *array, long index)");
    const getCString = library.func("uint8 CFStringGetCString(void *string, void *buffer, long size, uint32 encoding)");
    const createUuidString = library.func("void *CFUUIDCreateString(void *allocator, void *uuid)");
    const createDictionary = library.func(
        "void *CFDictionaryCreate(void *allocator, void **keys, void **values, long count, void *, void *)",
    );

    const coreFoundation: CoreFoundation = {
        retain: library.func("void *CFRetain(void *object)"),
        release,
        consumeObject(object, read) {
            if (!object) return undefined;
            try {
                return read(object);
            } finally {
                release(object);
            }
        },
        readArray: (array) => Array.from({ length: getCount(array) }, (_, index) => getValueAtIndex(array, index)),
        readString(string) {
            const buffer = Buffer.alloc(MAX_STRING_BYTES);
            getCString(string, buffer, buffer.length, ENCODING_UTF8);
            return buffer.toString("utf8", 0, buffer.indexOf(0));
        },
        readUuid: (uuid) => coreFoundation.consumeObject(createUuidString(null, uuid), coreFoundation.readString),
        createOptionDictionary: (key) =>
            createDictionary(
                null,
                [key],
                [readPointerConstant(library, "kCFBooleanTrue")],
                1,
                library.symbol("kCFTypeDictionaryKeyCallBacks"),
                library.symbol("kCFTypeDictionaryValueCallBacks"),
            ),
    };
    return coreFoundation;
}
