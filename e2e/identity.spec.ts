import { expect, test } from "./support/index.ts";

test("a new identity opens Home, and is there after a restart", async ({
    newPerson,
}) => {
    const ana = await newPerson();
    await ana.createIdentity();
    await expect(
        ana.text("No chats yet. Add a contact to start."),
    ).toBeVisible();

    await ana.restart();
    await expect(
        ana.text("No chats yet. Add a contact to start."),
    ).toBeVisible();
});
