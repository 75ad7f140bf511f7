import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { press } from "../../../__tests__/support/app";
import { phone } from "../../../__tests__/support/phone";
import { A, ask, B, browse, commit, messagesAt } from "./site";

const MINUTE = 60_000;

afterEach(() => jest.restoreAllMocks());

test("the MetaMask switch is off until chosen, and reaches that site alone", async () => {
    const toldAt = (origin) =>
        messagesAt(origin, "state").map(
            ({ appearsAsMetaMask }) => appearsAsMetaMask,
        );
    await browse(A);
    await ask(A, "eth_chainId");
    await press("Site settings");
    await press(/^Appear as MetaMask/, "switch");
    await waitFor(() => expect(toldAt(A)).toEqual([false, true]));
    await commit(`${B}/`);
    await ask(B, "eth_chainId");
    expect(toldAt(B)).toEqual([false]);
});

test("a touch on the WebView holds off auto-lock, and a page's messages do not", async () => {
    await browse(A);
    const start = Date.now();
    const date = jest.spyOn(Date, "now");
    async function isOpenAt(minutes) {
        date.mockReturnValue(start + minutes * MINUTE);
        await act(async () =>
            phone.appStateListeners.forEach((listener) => listener("active")),
        );
        return !!screen.queryByTestId("web-view");
    }
    expect(await isOpenAt(4)).toBe(true);
    await fireEvent(screen.getByTestId("web-view"), "touchStart");
    expect(await isOpenAt(8)).toBe(true);
    await ask(A, "eth_chainId");
    await isOpenAt(9.1);
    expect(await screen.findByText("Forgot passcode?")).toBeOnTheScreen();
});
