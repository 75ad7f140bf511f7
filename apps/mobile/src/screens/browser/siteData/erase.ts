import { type TurboModule, TurboModuleRegistry } from "react-native";

/** Added by patches/react-native-webview. */
interface PatchedModule extends TurboModule {
    clearSiteData: (
        forgetHosts: string[],
        keepHosts: string[],
    ) => Promise<void>;
}

const hostOf = (origin: string): string => new URL(origin).hostname;

/** If `keep` is empty, all site data is erased, including that of origins which are not listed. */
export function eraseSiteData(forget: string[], keep: string[]): Promise<void> {
    return TurboModuleRegistry.getEnforcing<PatchedModule>(
        "RNCWebViewModule",
    ).clearSiteData(forget.map(hostOf), keep.map(hostOf));
}
