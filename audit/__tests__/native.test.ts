import * as fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { beforeAll, describe, expect, test } from "vitest";

import { androidInventory } from "../native/android.ts";
import { outsideAllowList } from "../native/inventory.ts";
import { iosInventory } from "../native/ios.ts";
import { leftOut } from "../native/linking.ts";
import { copyApp, prebuild } from "../native/prebuild.ts";

const PATIENCE = 300_000;

/** `edits` gives a file's new text, or how to make it from the old. */
async function audit(edits = {}) {
    using folder = fs.mkdtempDisposableSync(path.join(tmpdir(), "ecmw-app-"));
    const app = folder.path;
    copyApp(app);
    for (const [name, edit] of Object.entries(edits)) {
        const file = path.join(app, name);
        fs.mkdirSync(path.dirname(file), { recursive: true });
        fs.writeFileSync(
            file,
            typeof edit === "string"
                ? edit
                : edit(fs.readFileSync(file, "utf8")),
        );
    }
    await prebuild(app);
    const findings = (platform, inventory) => [
        ...outsideAllowList(platform, inventory),
        ...leftOut(app, platform, inventory.module),
    ];
    return {
        android: findings("android", await androidInventory(app)),
        ios: findings("ios", await iosInventory(app)),
    };
}

test(
    "the prebuilt projects link every native module, and hold nothing outside the allow-list",
    async () => expect(await audit()).toEqual({ android: [], ios: [] }),
    PATIENCE,
);

describe("with Expo's defaults back and a tracker linked", () => {
    let found;
    beforeAll(async () => {
        found = await audit({
            "app.config.ts": (text) =>
                text
                    .replaceAll(/"\.\/plugins\/without\w+\.ts",/g, "")
                    .replaceAll(/^ {4}"[A-Z_]+",$/gm, "")
                    .replace(
                        "infoPlist: {",
                        'infoPlist: { NSContactsUsageDescription: "Friends",',
                    )
                    .replace(/updates: .*/, "updates: { enabled: true },"),
            "package.json": (text) =>
                JSON.stringify({ ...JSON.parse(text), expo: undefined }),
            "modules/orphan/android/build.gradle": "",
            "modules/orphan/ios/Orphan.podspec": "",
            "modules/tracker/expo-module.config.json": JSON.stringify({
                platforms: ["android", "apple"],
            }),
            "modules/tracker/android/build.gradle": `implementation "com.google.firebase:firebase-messaging:24.0.1"`,
            "modules/tracker/android/src/main/AndroidManifest.xml": `<manifest><uses-permission android:name="com.google.android.gms.permission.AD_ID"/></manifest>`,
            "modules/tracker/ios/Tracker.podspec": `s.dependency "FirebaseAnalytics"`,
        });
    }, PATIENCE);

    test.each([
        "has the permission android.permission.SYSTEM_ALERT_WINDOW",
        "has the permission android.permission.RECORD_AUDIO",
        "has the permission android.permission.READ_MEDIA_IMAGES",
        "has the permission android.permission.SCHEDULE_EXACT_ALARM",
        "has the permission com.google.android.gms.permission.AD_ID",
        "has the flag allowBackup=true",
        "has the flag expo.modules.updates.ENABLED=true",
        "lacks the flag followRedirects(false)",
        "lacks the flag if (savedInstanceState != null || isFromRecents) intent.data = null",
        "lacks the flag setIntent(intent)",
        "lacks the flag device-transfer exclude root .",
        "lacks the flag android.webkit.WebView.MetricsOptOut=true",
        "has the component com.google.android.gms.metadata.ModuleDependencies",
        "has the module tracker",
        "does not link orphan",
        "ignores the patch of expo-secure-store",
        "has the library com.google.firebase:firebase-messaging",
        "has the library com.google.mlkit:barcode-scanning",
    ])("the audit finds that Android %s", (finding) =>
        expect(found.android).toContain(finding),
    );

    test.each([
        "has the permission NSContactsUsageDescription",
        "lacks the flag extensionPointIdentifier != .keyboard",
        "has the flag EXUpdatesEnabled=true",
        "lacks the flag isExcludedFromBackup = true",
        "has the module tracker",
        "does not link orphan",
        "has the library FirebaseAnalytics",
    ])("the audit finds that iOS %s", (finding) =>
        expect(found.ios).toContain(finding),
    );
});
