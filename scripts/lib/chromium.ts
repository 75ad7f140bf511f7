import { chromium } from "@playwright/test";
import { existsSync } from "node:fs";

import { SetupError, succeeds } from "./command.ts";
import { installFromDebian, onPath } from "./debian.ts";

const PROGRAMS = ["chromium", "chromium-browser", "google-chrome"];

/** The browser in CHROMIUM_PATH, else one on PATH, else the one that Playwright has downloaded. */
export function findChromium(): string | undefined {
    const chosen = process.env["CHROMIUM_PATH"];
    if (chosen && !existsSync(chosen)) {
        throw new SetupError(`CHROMIUM_PATH is "${chosen}": no such file.`);
    }
    if (chosen) return chosen;
    return [...PROGRAMS.flatMap(onPath), chromium.executablePath()].find(
        existsSync,
    );
}

export async function ensureChromium(): Promise<void> {
    if (findChromium()) return;
    console.log("Installing Chromium …");
    await installFromDebian("chromium", "fonts-noto-color-emoji");
    if (findChromium()) return;
    await succeeds("playwright", ["install", "--no-shell", "chromium"]);
    if (!findChromium()) {
        throw new SetupError(
            "Could not install Chromium. Install it yourself, and put it on PATH or in CHROMIUM_PATH.",
        );
    }
}
