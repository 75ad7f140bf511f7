import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { App } from "../../App";

export const PHRASE = `${"abandon ".repeat(11)}about`;
export const PASSCODE = "482915";
/** The generator of secp256k1, which is a valid key. */
export const FRIEND_KEY =
    "0x0479be667ef9dcbbac55a06295ce870b07029bfcdb2dce28d959f2815b16f81798483ada7726a3c4655da4fbfc0e1108a8fd17b448a68554199c47d08ffb10d4b8";

export async function startApp() {
    await render(<App />);
}

/** Quits the app and opens it again on the same phone. */
export async function restartApp() {
    await screen.unmount();
    await startApp();
}

export async function press(name, role = "button") {
    await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function type(label, text) {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The system hands the running app a link. */
export async function openLink(url) {
    await act(() => {
        for (const [, listener] of jest.mocked(Linking.addEventListener).mock
            .calls)
            listener({ url });
    });
}

export const findHome = () => screen.findByRole("tab", { name: "Chats" });

/** From Home to a new chat. */
export async function openChat() {
    await press("New chat");
    await type("Chat key", FRIEND_KEY);
    await press("Start chat");
    await screen.findByLabelText("Message");
}

/** From Welcome to Home. */
export async function restoreIdentity({
    biometric = false,
    landsOn = findHome,
} = {}) {
    await press("Restore from phrase");
    await type("Recovery phrase", PHRASE);
    await press("Continue");
    await type("Passcode", PASSCODE);
    await type("Repeat passcode", PASSCODE);
    if (biometric) await press(/^Biometric unlock/, "switch");
    await press("Continue");
    await landsOn();
}
