import { ROOMS } from "./chats/rooms.ts";
import { expect, test } from "./support/index.ts";

test("whatever has not reached the other person says so, even after a lost phone", async ({
    newPerson,
}) => {
    const [ana, ben] = [await newPerson(), await newPerson()];
    await Promise.all([ana.createIdentity(), ben.createIdentity()]);
    await ana.setDisplayName("Ana");
    await ROOMS["a chat"].meet(ana, ben);
    await ana.send("pay 100");
    await expect(ana.message("pay 100")).toContainText("Delivered");

    await test.step("changes wait while the server is away", async () => {
        await ana.goOffline();
        await ana.chooseForMessage("pay 100", "Edit");
        await ana.field("Message").fill("pay 10");
        await ana.saveEdit();
        await expect(ana.message("pay 10")).toContainText("Edit queued");
        await expect(ana.message("pay 10")).not.toContainText("Delivered");
        await ana.chooseForMessage("pay 10", /👍/);
        await expect(ana.message("pay 10")).toContainText("Reaction queued");
        // The messages move up when the reaction shows, so a press that began before would miss.
        await expect(ana.text(/^👍/)).toBeVisible();
        await ana.chooseForMessage("Hello", "Delete for everyone");
        await ana.press("Delete");
        await expect(ana.message("deleted")).toContainText("Deletion queued");

        await ana.press("Chat details");
        await ana.press(/Disappearing messages/);
        await ana.text("1 day").click();
        await expect(ana.text("Timer queued")).toBeVisible();
        await ana.press(/Delete conversation/);
        await expect(ana.text(/^2 messages .* not reached them/)).toBeVisible();
        await ana.screenshot("delete");
        await ana.press("Cancel");
        await ana.back();
        await ana.screenshot("queued");
        await ana.back();
        await expect(ana.chatRow(/./)).toContainText("Queued");

        await ana.goOnline();
        await ana.openChat(/./);
        await expect(ana.message("pay 10")).toContainText(/Edited.*Delivered/);
        await expect(ana.text(/queued|sent$/)).toHaveCount(0);
        await expect(ben.message("pay 10")).toContainText("Edited");
    });

    await test.step("what a lost phone never got goes on one Retry", async () => {
        await ben.close();
        await ana.send("Are you there?");
        await ana.send("Call me");
        await expect(ana.message("Call me")).toContainText("Sent");
        const restored = await newPerson();
        await restored.restoreIdentity(ben.phrase);
        await expect(ana.text("They have a new device")).toHaveCount(2, {
            timeout: 40_000,
        });
        await ana.screenshot("new-device");
        await ana.back();
        await expect(ana.chatRow(/./)).toContainText("Failed");
        await ana.screenshot("list");

        await ana.openChat(/./);
        await ana.press("Retry");
        await expect(ana.message("Call me")).toContainText("Delivered");
        await expect(ana.button("Retry")).toBeHidden();
        await restored.openChat("Call me");
        await expect(restored.message("Are you there?")).toBeVisible();
    });
});
