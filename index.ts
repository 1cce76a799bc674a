import { registerRootComponent } from "expo";
import { createElement } from "react";

import { deviceAdapters } from "@/adapters/deviceAdapters";
import { App } from "@/app/App";

registerRootComponent(() => createElement(App, { adapters: deviceAdapters }));
