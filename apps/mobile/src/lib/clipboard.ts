import * as Clipboard from "expo-clipboard";
import { Platform } from "react-native";

const SECRET_CLIPBOARD_SECONDS = 60;

let clearing: ReturnType<typeof setTimeout> | undefined;

export async function copyText(text: string): Promise<void> {
    await Clipboard.setStringAsync(text);
    clearTimeout(clearing);
}

/** Copies text that is hidden from clipboard previews and other devices, and is cleared after a minute. */
export async function copySecret(text: string): Promise<void> {
    const lifetime = SECRET_CLIPBOARD_SECONDS * 1000;
    await Clipboard.setStringAsync(text, {
        android: { isSensitive: true },
        ios: { localOnly: true, expiresAt: new Date(Date.now() + lifetime) },
    });
    clearTimeout(clearing);
    // iOS expires it by itself, even while the app sleeps.
    if (Platform.OS !== "ios")
        clearing = setTimeout(
            () => void Clipboard.setStringAsync(""),
            lifetime,
        );
}
