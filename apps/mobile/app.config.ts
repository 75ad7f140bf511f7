import type { ExpoConfig } from "expo/config";

import { readFileSync } from "node:fs";

import { colors } from "./src/theme/colors.ts";

const APP_ID = "org.ecmw.app";
const networkFile = process.env["ECMW_NETWORK_FILE"];

/** Expo's template or a linked module asks for each of these. */
const UNUSED_PERMISSIONS = [
    "ACCESS_NOTIFICATION_POLICY",
    "ACCESS_WIFI_STATE",
    "BROADCAST_CLOSE_SYSTEM_DIALOGS",
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_IMAGES",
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
    ios: { bundleIdentifier: APP_ID },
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
                microphonePermission: false,
                recordAudioAndroid: false,
            },
        ],
        [
            "expo-image-picker",
            {
                microphonePermission: false,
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
    ],
    extra: {
        network: networkFile
            ? JSON.parse(readFileSync(networkFile, "utf8"))
            : undefined,
        serverUrl: new URL(
            process.env["ECMW_SERVER_URL"] ?? "http://127.0.0.1:8080",
        ).origin,
        // Where `npm start` serves it. A build for another server has none.
        testSiteUrl: process.env["ECMW_SERVER_URL"]
            ? undefined
            : "http://127.0.0.1:8090",
    },
};

export default config;
