/** One file loads every suite, because each test file loads React Native and the app again. Select with `-t`. */
import "@/tests/support/rendered";

import "./computers.suite";
import "./pairing.suite";
import "./screens.suite";
import "./modeList.suite";
import "./modeSearch.suite";
import "./preview.suite";
import "./labels.suite";
import "./settings.suite";
import "./storage.suite";
import "./navigation.suite";
import "./deepLinks.suite";
import "./quickMenu.suite";
import "./undo.suite";
import "./trial.suite";
import "./presets.suite";
import "./rendering.suite";
import "./accessibility.suite";
