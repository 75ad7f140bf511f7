import { SECOND } from "@ecmw/store";

import { resumeClipboardExpiry } from "../clipboard";
import { onNotificationTap } from "../platform/notifier";
import { tappedTarget } from "../tappedTarget";
import { isInForeground, onAppStateChange } from "../useForeground";
import { meetDeadlines } from "./deadlines";
import { followNotificationSettings, resumeListening } from "./listening";
import { system } from "./system";

/** How long the app goes on working after it leaves the screen. iOS allows about 30 seconds. */
const GRACE_MS = 20 * SECOND;

let grace: undefined | { cut: () => void; over: Promise<void> };

async function prepareToSleep(): Promise<void> {
    if (!isInForeground()) await meetDeadlines(system.shortestSleepMs);
}

function onMove(): void {
    grace?.cut();
    grace = undefined;
    void meetDeadlines();
    if (isInForeground()) return;
    let cut = (): void => undefined;
    const over = new Promise<void>((resolve) => {
        const timer = setTimeout(() => {
            grace = undefined;
            resolve(prepareToSleep());
        }, GRACE_MS);
        cut = () => {
            clearTimeout(timer);
            resolve();
        };
    });
    grace = { cut, over };
}

/** The system keeps the app running until this resolves. On Android a rejection would never end the task. */
async function onWakeup(clipboard: Promise<void>): Promise<void> {
    await clipboard;
    await meetDeadlines();
    // Android also starts the task when the app leaves the screen, and then it has only to stay awake.
    if (!grace) await resumeListening().catch(console.error);
    await grace?.over;
    await prepareToSleep();
}

/** Registers all that must work without a screen. Call it once, while the bundle loads. */
export function startBackgroundWork(): void {
    const clipboard = resumeClipboardExpiry().catch(console.error);
    system.onWakeup(() => onWakeup(clipboard));
    onAppStateChange(onMove);
    followNotificationSettings();
    onNotificationTap(async (target) => {
        // An overdue lock comes first, or it would close the conversation that the tap has opened.
        await meetDeadlines();
        tappedTarget.set(target);
    });
}
