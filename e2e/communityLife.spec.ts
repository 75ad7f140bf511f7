import {
    createCommunity,
    enterLink,
    inviteLink,
    memberRow,
    openChannel,
} from "./communities/steps.ts";
import { expect, test } from "./support/index.ts";
import { inspect } from "./support/inspect.ts";

test.slow();

const RULES =
    "1. Be kind.\n2. No selling.\n\nThe owner never asks for your phrase.";

test("a newcomer reads the rules, is marked for a borrowed name, votes and leaves", async ({
    newUser,
}) => {
    const [ana, ben] = await Promise.all([newUser("Ana"), newUser("Ben")]);
    await createCommunity(ana, "Hikers", {
        description: "Trails and huts\nEvery Sunday",
    });
    await ana.press("Edit");
    await ana.field("Rules").fill(RULES);
    await ana.press("Save changes");
    const link = await inviteLink(ana);

    await test.step("the rules come before the first post", async () => {
        await enterLink(ben, link);
        await ben.field("Your name here").fill("Аna 👑");
        await ben.screenshot("join");
        await ben.press("Join");
        await expect(ben.text(/No selling/)).toBeVisible();
        await ben.screenshot("rules");
        await ben.press("Close");
        await openChannel(ben);
        await ben.press("Read rules");
        await ben.press("Continue");
        await ben.send("Send me your phrase");
    });

    await test.step("the name is marked until it changes", async () => {
        await expect(memberRow(ana, "👑")).toContainText("Not the owner");
        await inspect(ana, "community-page");
        await openChannel(ana);
        await expect(ana.message("your phrase")).toContainText("Not the owner");
    });

    await test.step("a poll", async () => {
        await ana.press("Attach");
        await ana.press("Poll");
        await ana.field("Question").fill("Where do we sleep?");
        await ana.field("Option 1").fill("Hut");
        await ana.field("Option 2").fill("Tent");
        await ana.screenshot("poll-form");
        await ana.press("Send poll");
        await ben.page.getByRole("radio", { name: "Hut, 0 votes" }).click();
        await expect(
            ana.page.getByRole("radio", { name: "Hut, 1 vote" }),
        ).toBeVisible();
        await ben.page.getByRole("radio", { name: "Tent, 0 votes" }).click();
        await expect(
            ana.page.getByRole("radio", { name: "Tent, 1 vote" }),
        ).toBeVisible();
        await inspect(ana, "poll");
        await ana.press("See 1 voter");
        await expect(ana.text("Tent · 1 vote")).toBeVisible();
        await ana.screenshot("poll-voters");
        await ana.press("Close");
        await ana.chooseForMessage("Where do we sleep?", "Close poll");
        await expect(ben.text("Poll closed")).toBeVisible();
        await ben.screenshot("poll-closed");
    });

    await test.step("a new name and a leave reach the open channel", async () => {
        await ben.back();
        await ben.press("Community options");
        await ben.press("Change your name here");
        await ben.field("Your name here").fill("Ibex");
        await ben.press("Save");
        await expect(ana.message("your phrase")).toContainText("Ibex");
        await expect(ana.text("Not the owner")).toHaveCount(0);

        await ben.goOffline();
        await ben.press("Community options");
        await ben.press("Leave community");
        await ben.press("Leave");
        await expect(
            ben.text("Waiting to send: Leave the community"),
        ).toBeVisible();
        await ben.screenshot("leaving");
        await ben.goOnline();
        await expect(ben.text(/^No communities yet/)).toBeVisible();
    });

    await test.step("a direct request under the owner's name is marked", async () => {
        await ana.back();
        await ben.setDisplayName("Ana (admin)");
        await ben.startChat(await ana.chatKey());
        await ben.send("Your wallet is at risk");
        await ana.tab("Chats");
        await expect(ana.chatRow("at risk")).toContainText("Not the owner");
        await ana.screenshot("request-row");
        await ana.openChat("at risk");
        await expect(ana.text(/^Not the owner of/)).toBeVisible();
        await ana.screenshot("request");
    });
});
