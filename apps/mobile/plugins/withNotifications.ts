import {
    AndroidConfig,
    type ConfigPlugin,
    withAndroidManifest,
    withDangerousMod,
    withPlugins,
    XML,
} from "expo/config-plugins";

/** The bubble of assets/icon.svg. Android keeps only a small icon's outline. */
const ICON = {
    $: {
        "xmlns:android": "http://schemas.android.com/apk/res/android",
        "android:width": "24dp",
        "android:height": "24dp",
        "android:viewportWidth": "48",
        "android:viewportHeight": "48",
    },
    path: {
        $: {
            "android:fillColor": "#FFFFFFFF",
            "android:fillType": "evenOdd",
            "android:pathData":
                "M5,4 h38 v32 H16 l-11,9 z M21.5,21.3 L20,29 h8 l-1.5,-7.7 a5.5,5.5 0 1,0 -5,0 z",
        },
    },
};

/** Only JavaScript names the icon, so a release build would otherwise drop it as unused. */
const KEEP_ICON = {
    $: {
        "xmlns:tools": "http://schemas.android.com/tools",
        "tools:keep": "@drawable/ic_notification",
    },
};

/**
 * Notifee declares its service as "shortService", which ends after three minutes. From Android 15 on, "dataSync" ends
 * after six hours and may not start with the phone. "specialUse" has neither limit.
 */
const SERVICE = {
    $: {
        "android:name": "app.notifee.core.ForegroundService",
        "android:foregroundServiceType": "specialUse",
        "tools:replace": "android:foregroundServiceType",
    },
    property: [
        {
            $: {
                "android:name": "android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE",
                "android:value":
                    "Receives end-to-end encrypted messages from the user's own server, without a push service",
            },
        },
    ],
};

const withIcon: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        "android",
        async (mod) => {
            const resources = await AndroidConfig.Paths.getResourceFolderAsync(
                mod.modRequest.projectRoot,
            );
            await XML.writeXMLAsync({
                path: `${resources}/drawable/ic_notification.xml`,
                xml: { vector: ICON },
            });
            await XML.writeXMLAsync({
                path: `${resources}/raw/keep_notification.xml`,
                xml: { resources: KEEP_ICON },
            });
            return mod;
        },
    ]);

const withLastingService: ConfigPlugin = (config) =>
    withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults),
        );
        const others = (application.service ?? []).filter(
            ({ $ }) => $["android:name"] !== SERVICE.$["android:name"],
        );
        application.service = [...others, SERVICE];
        return mod;
    });

const withNotifications: ConfigPlugin = (config) =>
    withPlugins(config, [
        withIcon,
        withLastingService,
        [
            AndroidConfig.Permissions.withPermissions,
            ["android.permission.FOREGROUND_SERVICE_SPECIAL_USE"],
        ],
    ]);

export default withNotifications;
