import {
    AndroidConfig,
    type ConfigPlugin,
    withAndroidManifest,
    withAppDelegate,
    withDangerousMod,
    withPlugins,
    XML,
} from "expo/config-plugins";

import { insertCode } from "./insertCode.ts";

const RULES = "no_backups";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const EXCLUDE_FOLDERS = `    for directory in [FileManager.SearchPathDirectory.documentDirectory, .libraryDirectory] {
      var folder = FileManager.default.urls(for: directory, in: .userDomainMask)[0]
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? folder.setResourceValues(values)
    }`;

const withRulesFile: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        "android",
        async (mod) => {
            const exclude = STORAGE_DOMAINS.map((domain) => ({
                $: { domain, path: "." },
            }));
            const resources = await AndroidConfig.Paths.getResourceFolderAsync(
                mod.modRequest.projectRoot,
            );
            await XML.writeXMLAsync({
                path: `${resources}/xml/${RULES}.xml`,
                xml: {
                    "data-extraction-rules": {
                        "cloud-backup": { exclude },
                        "device-transfer": { exclude },
                    },
                },
            });
            return mod;
        },
    ]);

const withoutAndroidBackups: ConfigPlugin = (config) =>
    withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            mod.modResults,
        );
        application.$["android:allowBackup"] = "false";
        // Since Android 12, that flag alone still lets the files be copied to a new phone.
        application.$["android:dataExtractionRules"] = `@xml/${RULES}`;
        return mod;
    });

/** iOS has no flag for a whole app, so its folders are marked at every start. */
const withoutIosBackups: ConfigPlugin = (config) =>
    withAppDelegate(config, (mod) =>
        insertCode(mod, {
            above: /let delegate = ReactNativeDelegate\(\)/,
            code: EXCLUDE_FOLDERS,
            tag: "without-backups",
        }),
    );

const withoutBackups: ConfigPlugin = (config) =>
    withPlugins(config, [
        withRulesFile,
        withoutAndroidBackups,
        withoutIosBackups,
    ]);

export default withoutBackups;
