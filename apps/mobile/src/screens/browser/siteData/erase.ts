import { type TurboModule, TurboModuleRegistry } from "react-native";

/** Added by patches/react-native-webview. */
interface PatchedModule extends TurboModule {
    clearSiteData: (
        forgetHosts: string[],
        keepHosts: string[],
    ) => Promise<void>;
}

export const SITE_DATA_NOTE =
    "Only bookmarked sites keep their data. The rest is cleared when you close the site or lock the app.";

const hostOf = (origin: string): string => new URL(origin).hostname;

/** If `keep` is empty, all site data is erased, including that of origins which are not listed. */
export function eraseSiteData(forget: string[], keep: string[]): Promise<void> {
    return TurboModuleRegistry.getEnforcing<PatchedModule>(
        "RNCWebViewModule",
    ).clearSiteData(forget.map(hostOf), keep.map(hostOf));
}
