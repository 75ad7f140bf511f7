import { screen } from "@testing-library/react-native";

import {
    press,
    restoreIdentity,
    startApp,
    type,
} from "../../../__tests__/support/app";

/** The generator of secp256k1, which is a valid key. */
const CHAT_KEY =
    "0x0479be667ef9dcbbac55a06295ce870b07029bfcdb2dce28d959f2815b16f81798483ada7726a3c4655da4fbfc0e1108a8fd17b448a68554199c47d08ffb10d4b8";

test("a message written offline is queued", async () => {
    await startApp();
    await restoreIdentity();
    await press("New chat");
    await type("Chat key", CHAT_KEY);
    await press("Start chat");
    await type("Message", "From the tunnel");
    await press("Send message");
    expect(await screen.findByTestId("message")).toHaveTextContent(
        /From the tunnel.*Queued/,
    );
});
