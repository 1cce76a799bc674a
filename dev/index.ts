import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";

import { App } from "@/app/App";

import { installBrowserShims } from "./browserShims";
import { standInAdapters } from "./standInAdapters";

if (Platform.OS === "web") installBrowserShims();

registerRootComponent(() => createElement(App, { adapters: standInAdapters }));
