import koffi from "koffi";

/** Values under one root key. */
export interface Registry {
    /** Returns the value's bytes, or `undefined` if the key or the value does not exist. */
    readValue(keyPath: string, valueName: string): Promise<Buffer | undefined>;
    writeString(keyPath: string, valueName: string, value: string): Promise<void>;
    /** Succeeds if the value does not exist. */
    deleteValue(keyPath: string, valueName: string): Promise<void>;
}

/** `| 0` makes each handle negative, so that it is sign-extended to the size of a pointer. */
const ROOT_KEYS = { HKEY_CURRENT_USER: 0x80000001 | 0, HKEY_LOCAL_MACHINE: 0x80000002 | 0 };
const REG_SZ = 1;
const RRF_RT_ANY = 0xffff;
const ERROR_SUCCESS = 0;
const ERROR_FILE_NOT_FOUND = 2;
/** The size of the largest EDID. */
const MAX_VALUE_BYTES = 32768;

/** Calls advapi32, because `reg.exe` prints in the console's code page and has one exit code for every error. */
export function openRegistry(rootKeyName: keyof typeof ROOT_KEYS): Registry {
    const advapi32 = koffi.load("advapi32.dll");

    /** The bound function runs off the event loop and resolves to whether the value exists. */
    function bindFunction(name: string, parameterTypes: string[]): (...values: unknown[]) => Promise<boolean> {
        const nativeFunction = advapi32.func("__stdcall", name, "long", [
            "intptr_t",
            "str16",
            "str16",
            ...parameterTypes,
        ]);
        return (...values) =>
            new Promise((resolve, reject) => {
                nativeFunction.async(ROOT_KEYS[rootKeyName], ...values, (error: Error | null, status: number) => {
                    if (status === ERROR_SUCCESS || status === ERROR_FILE_NOT_FOUND) resolve(status === ERROR_SUCCESS);
                    else reject(error ?? new Error(`${name} failed with Windows error ${status}`));
                });
            });
    }

    const getValue = bindFunction("RegGetValueW", ["uint32", "void *", "void *", "void *"]);
    const setKeyValue = bindFunction("RegSetKeyValueW", ["uint32", "void *", "uint32"]);
    const deleteKeyValue = bindFunction("RegDeleteKeyValueW", []);

    return {
        async readValue(keyPath, valueName) {
            const data = Buffer.alloc(MAX_VALUE_BYTES);
            const byteCount = Uint32Array.of(data.length);
            const exists = await getValue(keyPath, valueName, RRF_RT_ANY, null, data, byteCount);
            return exists ? data.subarray(0, byteCount[0]) : undefined;
        },
        async writeString(keyPath, valueName, value) {
            const data = Buffer.from(`${value}\0`, "utf16le");
            await setKeyValue(keyPath, valueName, REG_SZ, data, data.length);
        },
        async deleteValue(keyPath, valueName) {
            await deleteKeyValue(keyPath, valueName);
        },
    };
}
