import * as fs from "node:fs";
import path from "node:path";
import { z } from "zod";

import { ROOT } from "../../scripts/lib/paths.ts";

const names = z.array(z.string()).default([]);
const linkingSchema = z
    .object({ buildFromSource: names, exclude: names })
    .prefault({});
const manifestSchema = z.object({
    dependencies: z.record(z.string(), z.string()),
    expo: z
        .object({
            autolinking: z.object({
                android: linkingSchema,
                ios: linkingSchema,
            }),
        })
        .prefault({ autolinking: {} }),
});

const NATIVE_SOURCE = {
    android: "android/build.gradle*",
    ios: "{.,apple,ios}/*.podspec",
};

/** Native code that the app ships, but that a build would leave out. It would fail only on a phone. */
export function leftOut(
    app: string,
    platform: "android" | "ios",
    linked: string[],
): string[] {
    const { dependencies, expo } = manifestSchema.parse(
        JSON.parse(fs.readFileSync(path.join(app, "package.json"), "utf8")),
    );
    const { buildFromSource, exclude } = expo.autolinking[platform];
    const has = (folder: string, pattern: string): boolean =>
        fs.globSync(pattern, { cwd: path.join(app, folder) }).length > 0;
    const unlinked = Object.entries({
        modules: fs.readdirSync(path.join(app, "modules")),
        node_modules: Object.keys(dependencies),
    }).flatMap(([folder, modules]) =>
        modules.filter(
            (name) =>
                has(`${folder}/${name}`, NATIVE_SOURCE[platform]) &&
                ![...linked, ...exclude, "react-native"].includes(name),
        ),
    );
    // Gradle takes Expo's precompiled library, which a patch does not change, unless it is told otherwise.
    const unpatched = fs
        .readdirSync(path.join(ROOT, "patches"))
        .flatMap((file) => {
            const [name = ""] = file.split("@");
            const patch = fs.readFileSync(
                path.join(ROOT, "patches", file),
                "utf8",
            );
            return platform === "android" &&
                patch.includes("+++ b/android/") &&
                has(`node_modules/${name}`, "local-maven-repo") &&
                !buildFromSource.includes(name)
                ? name
                : [];
        });
    return [
        ...unlinked.map((name) => `does not link ${name}`),
        ...unpatched.map((name) => `ignores the patch of ${name}`),
    ];
}
