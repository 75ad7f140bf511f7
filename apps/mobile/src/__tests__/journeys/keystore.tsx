import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import Sqlite from "better-sqlite3";

import {
    findHome,
    PASSCODE,
    PHRASE,
    press,
    restartApp,
    restoreIdentity,
    startApp,
    type,
} from "../support/app";
import { phone } from "../support/phone";

beforeEach(startApp);

test("the vault stays in this device's keystore, within its size limit, and opens with the passcode", async () => {
    await restoreIdentity();
    await waitFor(() =>
        expect([...phone.keychain.keys()]).toEqual(["vault", "doorbell"]),
    );
    const { options, value } = phone.keychain.get("vault");
    expect(options.keychainAccessible).toBe("when unlocked, this device only");
    expect(value.length).toBeLessThan(2048);

    await restartApp();
    await type("Passcode", "000000");
    await screen.findByText("Wrong passcode.");
    await type("Passcode", PASSCODE);
    await findHome();

    const outside = JSON.stringify(
        await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    );
    const stored = [
        atob(value),
        phone.database.serialize().toString("latin1"),
        outside,
    ].join();
    for (const secret of [PHRASE.slice(0, 15), PASSCODE])
        expect(stored).not.toContain(secret);
});

test.each([
    [
        "an iOS reinstall keeps the keystore alone",
        () => (phone.database = new Sqlite(":memory:")),
        "Your keys are still here",
    ],
    [
        "a copy to a new phone brings the files alone",
        () => phone.keychain.clear(),
        "Your identity can't be opened",
    ],
])("offers Restore and changes nothing when %s", async (_, loseHalf, title) => {
    await restoreIdentity();
    await screen.unmount();
    loseHalf();
    const kept = new Map(phone.keychain);
    // The doorbell's key opens nothing without the files, so it goes.
    kept.delete("doorbell");

    await startApp();
    await screen.findByText(title);
    expect(
        screen.getByRole("button", { name: "Restore from phrase" }),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText("Passcode")).toBeNull();
    expect(phone.keychain).toEqual(kept);
});

test("a keystore that fails to answer is an error to retry, not a fresh install", async () => {
    await restoreIdentity();
    jest.spyOn(phone.keychain, "get").mockImplementationOnce(() => {
        throw new Error("User interaction is not allowed.");
    });

    await restartApp();
    await screen.findByText("The keystore does not answer");
    expect(
        screen.getByRole("button", { name: "Restore from phrase" }),
    ).toBeOnTheScreen();
    await press("Try again");
    await type("Passcode", PASSCODE);
    await findHome();
});

test("the server chosen on Welcome is the one contacted, also after a restart", async () => {
    await press("Server: built-in.test");
    await type("Server address", " Chat.Example.org/ ");
    await press("Save");
    await screen.findByText("Server: chat.example.org");
    await restartApp();
    await restoreIdentity();

    await waitFor(() =>
        expect([...phone.contactedHosts]).toEqual(["chat.example.org"]),
    );
});

test("a failed write is never taken for done, and gives no free guess", async () => {
    phone.isDiskFull = true;
    const refusal = () => screen.findByText(/could not save to its keystore/);
    await restoreIdentity({ landsOn: refusal });
    expect(phone.keychain.size).toBe(0);

    phone.isDiskFull = false;
    await press("Continue");
    await findHome();
    await restartApp();
    phone.isDiskFull = true;
    await type("Passcode", "000000");
    await refusal();
    phone.isDiskFull = false;
    await type("Passcode", PASSCODE);
    await findHome();
});
