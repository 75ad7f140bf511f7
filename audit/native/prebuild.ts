import { execFile } from "node:child_process";
import * as fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { z } from "zod";

import { MOBILE } from "../../scripts/lib/paths.ts";

const GENERATED = [".expo", "android", "dist", "ios", "node_modules"];

async function expo(
    app: string,
    program: "autolinking" | "cli",
    ...args: string[]
): Promise<string> {
    const { stdout } = await promisify(execFile)(
        process.execPath,
        [path.join(MOBILE, "node_modules", "expo", "bin", program), ...args],
        {
            cwd: app,
            env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
        },
    );
    return stdout;
}

/** The audit works on a copy, which leaves a developer's own native projects alone. */
export function copyApp(app: string): void {
    fs.cpSync(MOBILE, app, {
        filter: (file) => !GENERATED.includes(path.relative(MOBILE, file)),
        recursive: true,
    });
    fs.symlinkSync(
        path.join(MOBILE, "node_modules"),
        path.join(app, "node_modules"),
    );
}

/** Writes android/ and ios/ as text. It needs neither platform's SDK. */
export async function prebuild(app: string): Promise<void> {
    await expo(app, "cli", "prebuild", "--no-install");
}

/** Asks what Gradle and CocoaPods ask at the start of a build. */
export async function expoModules<Schema extends z.ZodType>(
    app: string,
    platform: "android" | "apple",
    schema: Schema,
): Promise<z.output<Schema>> {
    const args = ["resolve", "--platform", platform, "--json"];
    return schema.parse(JSON.parse(await expo(app, "autolinking", ...args)));
}

/** Each module's Android folder or podspec, by its name. */
export async function reactNativeModules(
    app: string,
    platform: "android" | "ios",
): Promise<[name: string, source: string][]> {
    const args = ["react-native-config", "--platform", platform, "--json"];
    const platforms = z.record(z.string(), z.record(z.string(), z.unknown()));
    const { dependencies } = z
        .object({ dependencies: z.record(z.string(), z.object({ platforms })) })
        .parse(JSON.parse(await expo(app, "autolinking", ...args)));
    const field = platform === "ios" ? "podspecPath" : "sourceDir";
    return Object.entries(dependencies).map(([name, module]) => [
        name,
        z.string().parse(module.platforms[platform]?.[field]),
    ]);
}

export function readAll(folder: string, pattern: string): Buffer[] {
    return fs
        .globSync(pattern, { cwd: folder })
        .map((name) => fs.readFileSync(path.join(folder, name)));
}

export function textOf(folder: string, pattern: string): string {
    return readAll(folder, pattern).join("\n");
}
