import type { Notifier } from "@ecmw/store";

/** Browsers on phones notify only through a service worker, which the app does not have. */
const supported =
    "Notification" in globalThis && !/Android/.test(navigator.userAgent);

const granted = (): boolean =>
    supported && Notification.permission === "granted";

const shown = new Map<string | undefined, Notification>();
let onTap: ((target: string) => Promise<void>) | undefined;

export const notifier: Notifier = {
    show(text, target) {
        if (!granted()) return;
        // Replacing one by its tag would be silent.
        shown.get(target)?.close();
        const notification = new Notification(text);
        notification.onclick = () => {
            window.focus();
            notification.close();
            if (target) void onTap?.(target);
        };
        shown.set(target, notification);
    },
};

export async function askToNotify(): Promise<boolean> {
    return supported && (await Notification.requestPermission()) === "granted";
}

export function mayNotify(): Promise<boolean> {
    return Promise.resolve(granted());
}

export function clearNotifications(
    isOutdated: (target: string | undefined) => boolean,
): Promise<void> {
    for (const [target, notification] of shown)
        if (isOutdated(target) && shown.delete(target)) notification.close();
    return Promise.resolve();
}

export function onNotificationTap(
    open: (target: string) => Promise<void>,
): void {
    onTap = open;
}
