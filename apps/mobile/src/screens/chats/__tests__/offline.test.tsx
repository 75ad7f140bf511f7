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
