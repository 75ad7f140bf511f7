import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Clipboard from "expo-clipboard";
import { Platform } from "react-native";

import { MINUTE, SECOND } from "@ecmw/store";

import { setDeadline } from "./background/deadlines";

const SECRET_LIFETIME = MINUTE;
/** After this long the clipboard probably holds something else, which the app cannot check in the background. */
const TOO_LATE = 60 * MINUTE;
/** Android may end the process before the minute is over. */
const EXPIRY_KEY = "clipboardExpiry";

let cancelExpiry: (() => void) | undefined;

async function forgetExpiry(): Promise<void> {
    cancelExpiry?.();
    await AsyncStorage.removeItem(EXPIRY_KEY);
}

function clearAt(expiresAt: number, delayMs = expiresAt - Date.now()): void {
    cancelExpiry?.();
    cancelExpiry = setDeadline(Math.min(delayMs, SECRET_LIFETIME), async () => {
        const isTooLate = Date.now() > expiresAt + TOO_LATE;
        if (isTooLate || (await Clipboard.setStringAsync("")))
            await forgetExpiry();
        // A browser refuses while its tab lacks the focus.
        else clearAt(expiresAt, 5 * SECOND);
    });
}

export async function copyText(text: string): Promise<void> {
    await Clipboard.setStringAsync(text);
    await forgetExpiry();
}

/** Copies text that is hidden from clipboard previews and other devices, and is cleared after a minute. */
export async function copySecret(text: string): Promise<void> {
    const expiresAt = Date.now() + SECRET_LIFETIME;
    await Clipboard.setStringAsync(text, {
        android: { isSensitive: true },
        ios: { localOnly: true, expiresAt: new Date(expiresAt) },
    });
    // iOS expires it by itself, even while the app sleeps.
    if (Platform.OS === "ios") return;
    clearAt(expiresAt);
    if (Platform.OS === "android")
        await AsyncStorage.setItem(EXPIRY_KEY, String(expiresAt));
}

/** Takes over a secret that an earlier process left on the clipboard. */
export async function resumeClipboardExpiry(): Promise<void> {
    const expiresAt = await AsyncStorage.getItem(EXPIRY_KEY);
    if (expiresAt !== null) clearAt(Number(expiresAt));
}
