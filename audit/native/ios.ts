import type Plist from "@expo/plist";

import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { z } from "zod";

import type { Inventory } from "./inventory.ts";

import {
    expoModules,
    reactNativeModules,
    readAll,
    textOf,
} from "./prebuild.ts";

// Node and Vitest disagree about the default export of a compiled ES module.
const plist = createRequire(import.meta.url)("@expo/plist") as typeof Plist;

/** The app's name, version and looks. Background modes and file sharing start with "UI" too, and do count. */
const HARMLESS =
    /^(CADisable|CFBundle|LSMinimum|LSRequires|RCTMetroPort|RCTRootView|UI(ApplicationScene|Launch|Require|StatusBar|Supported|UserInterface|ViewController))/;
const REACT_NATIVES_OWN = /^(React|RCT|Yoga|hermes)/;

const linkedSchema = z.object({
    extraDependencies: z.array(z.object({ name: z.string() })),
    modules: z.array(
        z.object({
            packageName: z.string(),
            pods: z.array(
                z.object({ podName: z.string(), podspecDir: z.string() }),
            ),
        }),
    ),
});

function podsIn(ruby: string): string[] {
    return [...ruby.matchAll(/(?:\.dependency|^\s*pod)[ (]+["']([\w+-]+)/gm)]
        .flatMap((match) => match.slice(1))
        .filter((name) => !REACT_NATIVES_OWN.test(name));
}

/** What a release build of the prebuilt project would hold. */
export async function iosInventory(app: string): Promise<Inventory> {
    const { extraDependencies, modules } = await expoModules(
        app,
        "apple",
        linkedSchema,
    );
    const podspecs = [
        ...modules.flatMap(({ packageName, pods }) =>
            pods.map(({ podName, podspecDir }): [string, string] => [
                packageName,
                path.join(podspecDir, `${podName}.podspec`),
            ]),
        ),
        ...(await reactNativeModules(app, "ios")),
    ];
    const settings = readAll(
        app,
        "ios/**/{Info.plist,Expo.plist,*.entitlements}",
    )
        .flatMap((file) =>
            Object.entries(plist.default.parse(String(file)) as object),
        )
        .filter(([key]) => !HARMLESS.test(key));
    const isPermission = (key: string): boolean =>
        key.endsWith("UsageDescription");
    return {
        permission: settings.map(([key]) => key).filter(isPermission),
        flag: [
            ...settings
                .filter(([key]) => !isPermission(key))
                .map(
                    ([key, value]) =>
                        `${key}=${JSON.stringify(value).replaceAll('"', "")}`,
                ),
            ...(textOf(app, "ios/*/AppDelegate.swift").match(
                /isExcludedFromBackup = \w+|extensionPointIdentifier != \.keyboard/g,
            ) ?? []),
        ],
        module: podspecs.map(([name]) => name),
        library: [
            ...extraDependencies.map(({ name }) => name),
            ...podsIn(textOf(app, "ios/Podfile")),
            ...podspecs.flatMap(([, file]) =>
                podsIn(readFileSync(file, "utf8")),
            ),
        ],
    };
}
