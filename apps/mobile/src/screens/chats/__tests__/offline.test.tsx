import { screen } from "@testing-library/react-native";

import {
    FRIEND_KEY,
    press,
    restoreIdentity,
    startApp,
    type,
} from "../../../__tests__/support/app";

test("a message written offline is queued", async () => {
    await startApp();
    await restoreIdentity();
    await press("New chat");
    await type("Chat key", FRIEND_KEY);
    await press("Start chat");
    await type("Message", "From the tunnel");
    await press("Send message");
    expect(await screen.findByTestId("message")).toHaveTextContent(
        /From the tunnel.*Queued/,
    );
});

test("Send asset queues one request for the address, however often it is tapped", async () => {
    await startApp();
    await restoreIdentity();
    await press("New chat");
    await type("Chat key", FRIEND_KEY);
    await press("Start chat");
    for (let taps = 0; taps < 2; taps++) {
        await press("Send asset");
        expect(
            await screen.findByText(/Your request is queued/),
        ).toBeOnTheScreen();
        await press("Close");
    }
    expect(await screen.findByTestId("message")).toHaveTextContent(
        /You asked for their wallet address.*Queued/,
    );
});
