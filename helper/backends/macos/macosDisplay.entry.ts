import { serveProcedures } from "../childProcess/serveProcedures";
import { bindDisplayConfiguration } from "./configureDisplays";
import { bindCoreFoundation } from "./coreFoundation";
import { createFrameworkLoader } from "./frameworks";
import { bindQuartzDisplays } from "./quartzDisplays";
import { bindQuartzModes } from "./quartzModes";
import { readScreenNames } from "./screenNames";
import type { MacosProcedures } from "./types";

serveProcedures((): MacosProcedures => {
    const loadFramework = createFrameworkLoader(process.argv[2]);
    const coreFoundation = bindCoreFoundation(loadFramework);
    const modes = bindQuartzModes(loadFramework, coreFoundation);
    const displays = bindQuartzDisplays(loadFramework, coreFoundation, modes);

    return {
        readDisplays: displays.readDisplays,
        readNames() {
            const names = readScreenNames(loadFramework, coreFoundation);
            return new Map([...displays.readDisplayIds()].map(([uuid, displayId]) => [uuid, names.get(displayId)]));
        },
        configureDisplays: bindDisplayConfiguration(loadFramework, coreFoundation, displays, modes),
    };
});
