import { screen, waitFor } from "@testing-library/react-native";

import {
    findHome,
    PASSCODE,
    press,
    restartApp,
    restoreIdentity,
    startApp,
    type,
} from "../support/app";
import { phone } from "../support/phone";

const guarded = () =>
    [...phone.keychain.values()].filter(
        ({ options }) => options.requireAuthentication,
    );

async function setUpWithBiometric() {
    phone.biometric = "accepts";
    await startApp();
    await restoreIdentity({ biometric: true });
    await press("Settings", "tab");
    await screen.findByRole("switch", {
        checked: true,
        name: /^Biometric unlock/,
    });
}

test("is not offered on a phone that has none enrolled", async () => {
    await startApp();
    await restoreIdentity();
    await press("Settings", "tab");
    await screen.findByText("Change passcode");
    expect(screen.queryByText("Biometric unlock")).toBeNull();
});

test("unlocks at start, waits for a tap after Lock app, and never shows the phrase", async () => {
    await setUpWithBiometric();
    expect(guarded()).toHaveLength(1);
    await restartApp();
    await press("Settings", "tab");

    await press("Lock app");
    await press("Use biometrics");
    await press("Settings", "tab");
    await press("Export recovery phrase");
    await screen.findByLabelText("Passcode");
    expect(screen.queryByTestId("recovery-phrase")).toBeNull();
});

test("a cancelled prompt leaves the app locked, and can be tried again", async () => {
    await setUpWithBiometric();
    phone.biometric = "cancels";
    await restartApp();
    await screen.findByText("Your fingerprint or face was not confirmed.");
    expect(phone.keychain.has("lockout")).toBe(false);

    phone.biometric = "accepts";
    await press("Use biometrics");
    await findHome();
});

test("a new fingerprint turns it off, and the passcode still works", async () => {
    await setUpWithBiometric();
    phone.biometric = "changed";
    await restartApp();
    await screen.findByText(/biometrics have changed/);
    expect(screen.queryByText("Use biometrics")).toBeNull();
    expect(guarded()).toEqual([]);

    await type("Passcode", PASSCODE);
    await findHome();
});

test("is withheld during a lockout", async () => {
    await setUpWithBiometric();
    await press("Lock app");
    for (let guess = 0; guess < 5; guess++) {
        await type("Passcode", "000000");
        await screen.findByText(/^Wrong passcode|^Too many/);
    }
    await restartApp();
    await screen.findByText("Too many wrong passcodes");
    expect(screen.queryByText("Use biometrics")).toBeNull();
});

test("turning it off deletes its key, and turning it on takes the passcode", async () => {
    await setUpWithBiometric();
    await press(/^Biometric unlock/, "switch");
    await waitFor(() => expect(guarded()).toEqual([]));

    await screen.findByRole("switch", {
        checked: false,
        name: /^Biometric unlock/,
    });
    await press(/^Biometric unlock/, "switch");
    await type("Passcode", PASSCODE);
    await waitFor(() => expect(guarded()).toHaveLength(1));
});
