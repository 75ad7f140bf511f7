import {
    fireEvent,
    render,
    screen,
    waitFor,
} from "@testing-library/react-native";
import encodeQr from "qr";

import { phone } from "../../__tests__/support/phone";
import { QrScanner } from "../QrScanner";

const CHAT_KEY = `0x04${"5a3c".repeat(32)}`;
const SLOW = { timeout: 30_000 };

async function openScanner() {
    const onScan = jest.fn();
    await render(
        <QrScanner
            onClose={jest.fn()}
            onScan={onScan}
            subject="chat key"
            visible
        />,
    );
    return onScan;
}

test("reads a code that the camera sees, and leaves no picture behind", async () => {
    phone.cameraView = encodeQr(CHAT_KEY, "raw", { border: 4 });
    const onScan = await openScanner();

    await waitFor(() => expect(onScan.mock.calls).toEqual([[CHAT_KEY]]), SLOW);
    expect(phone.bitmaps.size).toBe(0);
    expect([...phone.cachedFiles]).toEqual([]);
});

test("becomes a paste field when the camera is denied", async () => {
    phone.cameraAllowed = false;
    const onScan = await openScanner();

    await fireEvent.changeText(
        screen.getByLabelText("Paste the chat key"),
        ` ${CHAT_KEY}\n`,
    );
    await fireEvent.press(screen.getByRole("button", { name: "Continue" }));
    expect(onScan.mock.calls).toEqual([[CHAT_KEY]]);
});

test("becomes a paste field when the camera gives no usable picture", async () => {
    phone.cameraView = null;
    await openScanner();

    expect(
        await screen.findByLabelText("Paste the chat key", {}, SLOW),
    ).toBeOnTheScreen();
    expect([...phone.cachedFiles]).toEqual([]);
});
