import { act, screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { AppState, Platform } from "react-native";

import { copySecret, copyText } from "../lib/clipboard";
import { hideFromAppSwitcher } from "../lib/hideFromAppSwitcher";
import {
    PASSCODE,
    PHRASE,
    press,
    restoreIdentity,
    startApp,
    type,
} from "./support/app";
import { phone } from "./support/phone";

const MINUTE = 60_000;

function moveApp(state) {
    AppState.currentState = state;
    return act(() => {
        for (const listener of [...phone.appStateListeners]) listener(state);
    });
}

afterEach(() => jest.useRealTimers());

test("phrase and passcode fields refuse screenshots, suggestions and autofill", async () => {
    const verbatim = {
        autoComplete: "off",
        autoCorrect: false,
        importantForAutofill: "no",
        spellCheck: false,
        textContentType: "none",
    };
    await startApp();
    await screen.findByText("Create identity");
    expect(phone.screenshotGuards.size).toBe(0);

    await press("Restore from phrase");
    expect(screen.getByLabelText("Recovery phrase").props).toMatchObject(
        verbatim,
    );
    expect(phone.screenshotGuards.size).toBe(1);

    await type("Recovery phrase", PHRASE);
    await press("Continue");
    expect((await screen.findByLabelText("Passcode")).props).toMatchObject({
        ...verbatim,
        secureTextEntry: true,
    });
    expect(phone.screenshotGuards.size).toBe(3);
});

test("an exported phrase is guarded, and gone once the app has been left", async () => {
    await startApp();
    await restoreIdentity();
    await press("Settings", "tab");
    await press("Export recovery phrase");
    await type("Passcode", PASSCODE);
    expect(await screen.findByTestId("phrase-word-12")).toHaveTextContent(
        "about",
    );
    await waitFor(() => expect(phone.screenshotGuards.size).toBe(1));

    await moveApp("background");
    await moveApp("active");
    expect(screen.queryByTestId("recovery-phrase")).toBeNull();
});

test("the app locks on its return from a long sleep, before any timer runs", async () => {
    await startApp();
    await restoreIdentity();
    await moveApp("background");
    const date = jest
        .spyOn(Date, "now")
        .mockReturnValue(Date.now() + 6 * MINUTE);
    await moveApp("active");
    date.mockRestore();
    expect(await screen.findByText("Forgot passcode?")).toBeOnTheScreen();
});

test("a copied secret leaves the clipboard after a minute", async () => {
    jest.useFakeTimers();
    const write = jest.spyOn(Clipboard, "setStringAsync");
    await copySecret(PHRASE);
    expect(write).toHaveBeenCalledWith(PHRASE, {
        android: { isSensitive: true },
        ios: { expiresAt: new Date(Date.now() + MINUTE), localOnly: true },
    });
    await jest.advanceTimersByTimeAsync(MINUTE);
    // On iOS the system does it, by `expiresAt`.
    expect(phone.clipboard).toBe(Platform.OS === "ios" ? PHRASE : "");
});

test("what is copied after a secret stays", async () => {
    jest.useFakeTimers();
    await copySecret(PHRASE);
    await copyText("an address");
    await jest.advanceTimersByTimeAsync(MINUTE);
    expect(phone.clipboard).toBe("an address");
});

test("the app switcher shows no content", () => {
    hideFromAppSwitcher();
    expect(
        Platform.OS === "ios"
            ? phone.hiddenInAppSwitcher
            : phone.screenshotGuards.has("app-switcher"),
    ).toBe(true);
});

test("a new Android window is hidden from the app switcher too", async () => {
    hideFromAppSwitcher();
    phone.screenshotGuards.clear();
    await moveApp("active");
    expect(phone.screenshotGuards.size).toBe(Platform.OS === "android" ? 1 : 0);
});
