import type { Notifier } from "@ecmw/store";

/** Browsers on phones notify only through a service worker, which the app does not have. */
const supported =
    "Notification" in globalThis && !/Android/.test(navigator.userAgent);

const granted = (): boolean =>
    supported && Notification.permission === "granted";

export const notifier: Notifier = {
    show(text) {
        if (granted()) new Notification(text, { tag: "messages" });
    },
};

export async function askToNotify(): Promise<boolean> {
    return supported && (await Notification.requestPermission()) === "granted";
}

export function mayNotify(): Promise<boolean> {
    return Promise.resolve(granted());
}
