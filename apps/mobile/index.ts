import "react-native-get-random-values";
import { registerRootComponent } from "expo";

import { App } from "./src/App";
import { hideFromAppSwitcher } from "./src/lib/hideFromAppSwitcher";

hideFromAppSwitcher();
registerRootComponent(App);
