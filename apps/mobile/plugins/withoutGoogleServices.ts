import {
    AndroidConfig,
    type ConfigPlugin,
    withAndroidManifest,
    withGradleProperties,
    withPlugins,
} from "expo/config-plugins";

interface Element {
    $: Record<string, string>;
    "meta-data"?: Element[];
}

const flag = (name: string, value: boolean): Element => ({
    $: { "android:name": name, "android:value": String(value) },
});

/** Keeps a library's own manifest from adding the element. */
const removed = (name: string): Element => ({
    $: {
        "android:name": name,
        "tools:ignore": "MissingClass",
        "tools:node": "remove",
    },
});

const ELEMENTS: Record<string, Element[]> = {
    "meta-data": [
        flag("android.webkit.WebView.MetricsOptOut", true),
        flag("android.webkit.WebView.EnableSafeBrowsing", false),
        // It has Play services download a scanner when the app is installed.
        removed("com.google.mlkit.vision.DEPENDENCIES"),
    ],
    // The same for a photo picker. Older phones use the system's file picker instead.
    service: [removed("com.google.android.gms.metadata.ModuleDependencies")],
    provider: [
        {
            $: {
                "android:name": "androidx.startup.InitializationProvider",
                "android:authorities": "${applicationId}.androidx-startup",
                "android:exported": "false",
                "tools:node": "merge",
            },
            // AppCompat would fetch an emoji font through Play services.
            "meta-data": [
                removed("androidx.emoji2.text.EmojiCompatInitializer"),
            ],
        },
    ],
};

const withQuietManifest: ConfigPlugin = (config) =>
    withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults),
        ) as unknown as Record<string, Element[]>;
        for (const [tag, ours] of Object.entries(ELEMENTS)) {
            const names = ours.map(({ $ }) => $["android:name"]);
            const others = (application[tag] ?? []).filter(
                ({ $ }) => !names.includes($["android:name"]),
            );
            application[tag] = [...others, ...ours];
        }
        return mod;
    });

/**
 * expo-camera's own plugin turns off only one of its two ML Kit scanners. Neither switch
 * does anything unless the module is built from source, which package.json asks for.
 */
const withoutDocumentScanner: ConfigPlugin = (config) =>
    withGradleProperties(config, (mod) => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            mod.modResults,
            "expo.camera.document-scanner-enabled",
            "false",
        );
        return mod;
    });

const withoutGoogleServices: ConfigPlugin = (config) =>
    withPlugins(config, [withQuietManifest, withoutDocumentScanner]);

export default withoutGoogleServices;
