import koffi from "koffi";
import { serveProcedures } from "../childProcess/serveProcedures";
import { changeDevices } from "./changeDevices";
import { bindDisplaySettings } from "./displaySettings";
import { createDeviceReader } from "./readDevices";
import type { WindowsProcedures } from "./types";

serveProcedures((): WindowsProcedures => {
    const user32 = koffi.load("user32.dll");
    const settingsApi = bindDisplaySettings(user32);

    return {
        readDevices: createDeviceReader(user32, settingsApi),
        changeDevices: ({ changes, persist }) => changeDevices(settingsApi, changes, persist),
    };
});
