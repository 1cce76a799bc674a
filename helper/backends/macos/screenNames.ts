import type { CoreFoundation } from "./coreFoundation";
import type { LoadFramework, Pointer } from "./frameworks";

/**
 * Returns each `NSScreen.localizedName` by CGDirectDisplayID. NSArray and NSString are toll-free bridged, so
 * CoreFoundation reads them. Every object here is autoreleased and ends with the process.
 */
export function readScreenNames(loadFramework: LoadFramework, coreFoundation: CoreFoundation): Map<number, string> {
    // Loading the framework registers the NSScreen class.
    loadFramework("AppKit");
    const runtime = loadFramework("libobjc");
    const getClass = runtime.func("void *objc_getClass(str name)");
    const getSelector = runtime.func("void *sel_registerName(str name)");
    // objc_msgSend is not variadic: each method signature needs its own prototype.
    const send = runtime.func("void *objc_msgSend(void *receiver, void *selector)");
    const sendWithObject = runtime.func("void *objc_msgSend(void *receiver, void *selector, void *argument)");
    const sendWithCString = runtime.func("void *objc_msgSend(void *receiver, void *selector, str argument)");
    const sendForInteger = runtime.func("uint32 objc_msgSend(void *receiver, void *selector)");

    const screenNumberKey = sendWithCString(
        getClass("NSString"),
        getSelector("stringWithUTF8String:"),
        "NSScreenNumber",
    );

    function readDisplayId(screen: Pointer): number {
        const description = send(screen, getSelector("deviceDescription"));
        const screenNumber = sendWithObject(description, getSelector("objectForKey:"), screenNumberKey);
        return sendForInteger(screenNumber, getSelector("unsignedIntValue"));
    }

    const screens = coreFoundation.readArray(send(getClass("NSScreen"), getSelector("screens")));
    const names = screens.map((screen): [number, string] => [
        readDisplayId(screen),
        coreFoundation.readString(send(screen, getSelector("localizedName"))),
    ]);
    return new Map(names);
}
