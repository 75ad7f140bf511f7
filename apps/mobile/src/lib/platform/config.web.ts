import { type AppConfig, configSchema } from "./configSchema";

export const canChangeServer: boolean = false;

/** Returns the settings that this page's server put in /config.js. */
export function readConfig(): AppConfig {
    const { ECMW_CONFIG } = globalThis as { ECMW_CONFIG?: object };
    if (!ECMW_CONFIG)
        throw new Error("The server's settings did not load. Reload the page.");
    const config = configSchema.parse({
        ...ECMW_CONFIG,
        serverUrl: location.origin,
    });
    if (!config.network.isTest) {
        throw new Error(
            `A browser has no keystore, so it works with test networks only. Use the phone app for ${config.network.name}.`,
        );
    }
    return config;
}
