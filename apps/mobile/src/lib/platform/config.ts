import Constants from "expo-constants";

import { type AppConfig, configSchema } from "./configSchema";

export const canChangeServer: boolean = true;

/** Returns the settings that app.config.ts set when the app was built. */
export function readConfig(): AppConfig {
    return configSchema.parse(Constants.expoConfig?.extra);
}
