import "react-native-get-random-values";
import { registerRootComponent } from "expo";

import { App } from "./src/App";
import { startBackgroundWork } from "./src/lib/background";
import { hideFromAppSwitcher } from "./src/lib/hideFromAppSwitcher";

hideFromAppSwitcher();
startBackgroundWork();
registerRootComponent(App);
