import { Phone } from "@ecmw/testkit";
import { channelOf } from "@ecmw/testkit/communities";

import {
    createCommunity,
    inviteLink,
    joinCommunity,
    memberRow,
    openChannel,
} from "./communities/steps.ts";
import { expect, test } from "./support/index.ts";
import { inspect } from "./support/inspect.ts";

const RULES = "Be kind. We never ask for your phrase.";
const SCAM = /Claim your airdrop/;

test("with the owner away, four taps of a moderator end a scammer's flood", async ({
    newUser,
    stack,
}) => {
    test.slow();
    const [ana, ben, cem] = await Promise.all(
        ["Ana", "Ben", "Cem"].map((name) => newUser(name)),
    );
    await createCommunity(ana, "Hikers");
    const link = await inviteLink(ana);
    await Promise.all([joinCommunity(ben, link), joinCommunity(cem, link)]);

    await test.step("the owner makes a moderator, pins the rules and goes away", async () => {
        await ana.press("Members");
        await memberRow(ana, "Ben").click();
        await ana.press("Make moderator");
        await inspect(ana, "make-moderator");
        await ana.press("Make moderator");
        await expect(
            memberRow(ana, "Ben").getByLabel("Moderator", { exact: true }),
        ).toBeVisible();
        await openChannel(ana);
        await ana.send(RULES);
        await expect(ana.message(RULES)).toContainText("Sent");
        await ana.chooseForMessage(RULES, "Pin");
        await Promise.all([openChannel(ben), openChannel(cem)]);
        await expect(cem.button(/Pinned post/)).toContainText(RULES);
        await ana.close();
    });

    const scammer = new Phone({ network: stack.network, serverUrl: stack.url });
    await using closing = new AsyncDisposableStack();
    closing.defer(() => scammer.close());

    await test.step("a newcomer under her name posts scam links", async () => {
        await scammer.client.open();
        await scammer.setUp();
        await scammer.account.settings.update({ displayName: "Ana" });
        await scammer.online();
        const { id } = await scammer.account.communities.join(link);
        const general = await channelOf(scammer, id);
        for (let count = 1; count <= 60; count++)
            await scammer.account.chats.send(
                general,
                `Claim your airdrop ${count}: https://scam.example`,
            );
        // A first day lets five through, and leaves their links as text.
        for (const person of [ben, cem])
            await expect(person.message("airdrop 5:")).toBeVisible();
        await expect(cem.message("airdrop 60:")).toBeHidden();
        await expect(cem.message(SCAM).getByRole("link")).toHaveCount(0);
        await expect(cem.text("Not the owner").first()).toBeVisible();
        await inspect(cem, "scam-flood");
    });

    await test.step("the moderator suspends them and deletes all their posts", async () => {
        await ben.openMessageMenu("airdrop 5:");
        await ben.screenshot("moderator-menu");
        await ben.press("Suspend member");
        await ben.page
            .getByRole("switch", { name: "Delete all their posts" })
            .click();
        await inspect(ben, "suspend");
        await ben.press("Suspend");
        for (const person of [ben, cem]) {
            await expect(person.message(SCAM)).toHaveCount(0);
            await expect(person.message(RULES)).toBeVisible();
        }
        await ben.tab("Communities");
        await expect(
            ben.text(/only the server keeps them from reading/),
        ).toBeVisible();
        await expect(ben.text(/^Waiting to send/)).toBeHidden();
    });

    await test.step("the owner's app completes it, and her link lives on", async () => {
        await ana.reopen();
        await expect(
            ben.text(/only the server keeps them from reading/),
        ).toBeHidden();
        await ana.tab("Communities");
        await ana.press("Log");
        await expect(ana.button(/Deleted all posts of/)).toContainText("Ben");
        await inspect(ana, "moderation-log");
        await openChannel(ana);
        await expect(ana.message(RULES)).toBeVisible();
        await expect(ana.message(SCAM)).toHaveCount(0);
        await ana.tab("Communities");
        await ana.press("Invite");
        await expect(ana.page.getByTestId("invite-link")).toHaveText(link);
    });
});
