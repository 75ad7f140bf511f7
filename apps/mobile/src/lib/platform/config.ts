import Constants from "expo-constants";

import { type AppConfig, configSchema } from "./configSchema";

export const canChangeServer: boolean = true;

/** What app.config.ts fixed when the app was built. */
export function readConfig(): AppConfig {
    return configSchema.parse(Constants.expoConfig?.extra);
}
