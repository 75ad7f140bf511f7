import type { ExpoConfig } from "expo/config";

import { readFileSync } from "node:fs";

import { colors } from "./src/theme/colors.ts";

const APP_ID = "org.ecmw.app";
const networkFile = process.env["ECMW_NETWORK_FILE"];
const serverUrl = process.env["ECMW_SERVER_URL"];

// Gradle and Xcode read this file in production mode for a release. The web build takes its server from the page.
if (
    process.env["NODE_ENV"] === "production" &&
    !process.env["ECMW_WEB_BUILD"] &&
    !/^https:\/\//i.test(serverUrl ?? "")
)
    throw new Error(
        "A release needs its server: set ECMW_SERVER_URL to an https:// address.",
    );

/** Without these, iOS ends the app when a site's file field or picture menu reaches for them. */
const SITE_MEDIA = {
    microphone:
        "A video that you record for a site's upload has sound. A site cannot turn the microphone on.",
    savePhoto: "A picture that you choose on a site is saved to your photos.",
};

/** Expo's template or a linked module asks for each of these. */
const UNUSED_PERMISSIONS = [
    "ACCESS_NOTIFICATION_POLICY",
    "ACCESS_WIFI_STATE",
    "BROADCAST_CLOSE_SYSTEM_DIALOGS",
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_IMAGES",
    "RECORD_AUDIO",
    "SCHEDULE_EXACT_ALARM",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
];

const config: ExpoConfig = {
    name: "ECMW",
    slug: "ecmw",
    scheme: ["ecmw", "ethereum"],
    version: "0.1.0",
    orientation: "portrait",
    userInterfaceStyle: "dark",
    backgroundColor: colors.background,
    icon: "./assets/icon.png",
    updates: { checkAutomatically: "NEVER", enabled: false },
    ios: {
        bundleIdentifier: APP_ID,
        infoPlist: { NSPhotoLibraryAddUsageDescription: SITE_MEDIA.savePhoto },
    },
    android: {
        package: APP_ID,
        blockedPermissions: UNUSED_PERMISSIONS.map(
            (name) => `android.permission.${name}`,
        ),
        adaptiveIcon: {
            backgroundColor: colors.background,
            foregroundImage: "./assets/icon-foreground.png",
        },
    },
    web: {
        name: "Encrypted Crypto Messenger Wallet",
        favicon: "./assets/icon.png",
        output: "single",
    },
    plugins: [
        "./plugins/withoutBackups.ts",
        "./plugins/withoutGoogleServices.ts",
        "./plugins/withNotifications.ts",
        "expo-background-task",
        "./plugins/withoutOldLinks.ts",
        "./plugins/withoutOtherKeyboards.ts",
        "./plugins/withoutSocketRedirects.ts",
        [
            "expo-build-properties",
            // Notifee's Android library ships inside its npm package. The path starts from android/app.
            {
                android: {
                    extraMavenRepos: [
                        "../../node_modules/@notifee/react-native/android/libs",
                    ],
                },
            },
        ],
        [
            "expo-camera",
            {
                // The built-in scanner is ML Kit, which reports to Google.
                barcodeScannerEnabled: false,
                cameraPermission: "The camera is used to scan QR codes.",
                microphonePermission: SITE_MEDIA.microphone,
                recordAudioAndroid: false,
            },
        ],
        [
            "expo-image-picker",
            {
                microphonePermission: SITE_MEDIA.microphone,
                photosPermission:
                    "A picture that you choose is encrypted before it is sent.",
            },
        ],
        [
            "expo-secure-store",
            {
                configureAndroidBackup: false,
                faceIDPermission: "Face ID unlocks the app.",
            },
        ],
        [
            "expo-splash-screen",
            {
                backgroundColor: colors.background,
                image: "./assets/icon-foreground.png",
                imageWidth: 200,
            },
        ],
    ],
    extra: {
        network: networkFile
            ? JSON.parse(readFileSync(networkFile, "utf8"))
            : undefined,
        serverUrl: new URL(serverUrl ?? "http://127.0.0.1:8080").origin,
        // Where `npm start` serves it. A build for another server has none.
        testSiteUrl: serverUrl ? undefined : "http://127.0.0.1:8090",
    },
};

export default config;
