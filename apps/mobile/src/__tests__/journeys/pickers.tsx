import { act, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import {
    openChat,
    PASSCODE,
    press,
    restartApp,
    restoreIdentity,
    startApp,
    type,
} from "../support/app";
import { writeCopy } from "../support/files";
import { phone } from "../support/phone";

const MINUTE = 60_000;
const HUGE_PHOTO = { height: 12_000, width: 16_000 };

const findPicker = () => waitFor(() => expect(phone.picker).not.toBeNull());

/** Without a choice, the person cancels. */
async function choose(choice) {
    await findPicker();
    const close = phone.picker;
    phone.picker = null;
    await act(async () => close(choice));
}

async function attach(kind) {
    await press("Attach");
    await press(kind);
}

beforeEach(async () => {
    await startApp();
    await restoreIdentity();
});
afterEach(() => jest.restoreAllMocks());

test("a photo is decoded small, and no copy outlasts it or a crash", async () => {
    await press("Communities", "tab");
    await press("Create");
    await press("Choose image");
    await choose(HUGE_PHOTO);
    await screen.findByRole("button", { name: "Change image" });
    expect(phone.decodedSizes).toEqual([{ height: 320, width: 427 }]);
    expect([...phone.cachedFiles]).toEqual([]);

    for (const folder of ["Camera", "ImageManipulator", "ImagePicker"])
        writeCopy(`cache/${folder}`);
    if (Platform.OS === "ios") writeCopy("tmp/org.ecmw.app-Inbox");
    const font = writeCopy("cache");
    await restartApp();
    await type("Passcode", PASSCODE);
    expect([...phone.cachedFiles.keys()]).toEqual([font]);

    await openChat();
    await attach("Photo");
    await choose(HUGE_PHOTO);
    await screen.findByText(/Metadata removed/);
    expect(phone.decodedSizes[1]).toEqual({ height: 1536, width: 2048 });
    expect([...phone.cachedFiles.keys()]).toEqual([font]);
});

test("a file is attached, and saved to Download, but never in part", async () => {
    const bytes = Uint8Array.of(1, 2, 3);
    phone.documents.set("file:///phone/Download/notes.txt", bytes);
    await openChat();
    await attach("File");
    await choose("file:///phone/Download/notes.txt");
    await screen.findByText(/Sent as it is/);
    expect([...phone.cachedFiles]).toEqual([]);
    await press("Send message");

    await press(/^Save notes\.txt/);
    await choose();
    phone.isDiskFull = true;
    await press(/^Save notes\.txt/);
    await choose("Download");
    await screen.findByText(/could not be saved/);
    expect(phone.documents.size).toBe(1);

    phone.isDiskFull = false;
    await press(/^Save notes\.txt/);
    await choose("Download");
    await screen.findByText(/· Saved/);
    expect([...phone.documents.values()]).toEqual([bytes, bytes]);
});

test("a backup is saved from under its passcode sheet, and a refused import leaves no copy", async () => {
    await press("Settings", "tab");
    await press(/^Backup/);
    await press("Save backup");
    await type("Passcode", PASSCODE);
    await findPicker();
    // On iOS the sheet would lie over the picker. Android's picker is another activity.
    expect(!!screen.queryByText("Enter your passcode")).toBe(
        Platform.OS === "android",
    );
    await choose("Download");
    await screen.findByText(/^Saved as Messenger backup/);

    const [saved] = phone.documents.keys();
    await press("Import backup");
    await choose(saved);
    await screen.findByText(/reach the server once before an import/);
    expect([...phone.documents.keys(), ...phone.cachedFiles.keys()]).toEqual([
        saved,
    ]);
});

test("a picker holds off the lock, for five minutes at most", async () => {
    const realNow = Date.now;
    async function reach(minutes) {
        jest.spyOn(Date, "now").mockImplementation(
            () => realNow() + minutes * MINUTE,
        );
        await act(async () =>
            phone.appStateListeners.forEach((listener) => listener("active")),
        );
    }
    await openChat();
    await attach("Photo");
    await findPicker();
    await reach(9);
    await choose(HUGE_PHOTO);
    await reach(13);
    await press("Remove attachment");

    await attach("Photo");
    await findPicker();
    await reach(23);
    expect(await screen.findByText("Forgot passcode?")).toBeOnTheScreen();
    await choose(HUGE_PHOTO);
    await waitFor(() => expect([...phone.cachedFiles]).toEqual([]));
});
