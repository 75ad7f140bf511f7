import { act, fireEvent, screen } from "@testing-library/react-native";

import {
    findHome,
    openChat,
    press,
    restoreIdentity,
    startApp,
} from "../support/app";
import {
    KEYBOARD_HEIGHT,
    moveKeyboard,
    SCREEN_HEIGHT,
} from "../support/keyboard";
import { camera } from "../support/nativeModules";
import { phone } from "../support/phone";

beforeEach(async () => {
    await startApp();
    await restoreIdentity();
    await act(() => moveKeyboard(false));
});
afterEach(() => jest.restoreAllMocks());

/** The frame of the sheet or screen that holds a control, laid out over the whole display. */
async function frameAround(name) {
    let frame = await screen.findByRole("button", { name });
    while (frame.props.testID !== "above-keyboard") frame = frame.parent;
    await fireEvent(frame, "layout", {
        nativeEvent: { layout: { height: SCREEN_HEIGHT, y: 0 } },
    });
    return frame;
}

test("a screen or a sheet that opens with the keyboard up lies above it", async () => {
    await act(() => moveKeyboard(true));
    await openChat();
    expect(await frameAround("Attach")).toHaveStyle({
        paddingBottom: KEYBOARD_HEIGHT,
    });
    await press("Attach");
    const sheet = await frameAround("Photo");
    expect(sheet).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
    await act(() => moveKeyboard(false));
    expect(sheet).toHaveStyle({ paddingBottom: 0 });
});

test("a passcode sheet opens the keyboard", async () => {
    await press("Settings", "tab");
    await press(/^Backup/);
    expect(phone.isKeyboardUp).toBe(false);
    await press("Save backup");
    await screen.findByLabelText("Passcode");
    expect(phone.isKeyboardUp).toBe(true);
});

test("a screen that throws shows an error without its text, and the app goes on", async () => {
    jest.spyOn(console, "error").mockImplementation(() => undefined);
    jest.spyOn(camera, "useCameraPermissions").mockImplementation(() => {
        throw new Error("a secret");
    });
    await press("New chat");
    await press("Scan QR code");
    await screen.findByText("This screen ran into a fault");
    expect(screen.queryByText(/a secret/)).toBeNull();
    expect(screen.getByTestId("auto-lock")).toBeOnTheScreen();
    await press("Try again");
    await findHome();
});
