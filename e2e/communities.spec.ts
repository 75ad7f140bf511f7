import {
    channelRow,
    chooseImage,
    createCommunity,
    enterLink,
    inviteLink,
    joinCommunity,
    memberRow,
    openChannel,
    removeMember,
} from "./communities/steps.ts";
import { expect, test } from "./support/index.ts";
import { inspect } from "./support/inspect.ts";
import { photoWithMetadata } from "./support/photo.ts";

test.slow();

const EMPTY = /^No communities yet/;

test("a member joins while the owner is away, and is removed (acceptance check 8)", async ({
    newUser,
}) => {
    const [ana, ben] = await Promise.all([newUser("Ana"), newUser("Ben")]);

    await test.step("the form names what is wrong, and keeps what was typed", async () => {
        await ana.tab("Communities");
        await expect(ana.text(EMPTY)).toBeVisible();
        await inspect(ana, "communities-empty");
        await ana.press("Create");
        await ana.field("Name").fill("Hi");
        await ana.field("Description").fill("x".repeat(141));
        await ana.press("Create");
        await expect(ana.page.getByRole("alert")).toHaveText([/3/, /140/]);
        await ana.back();
        await expect(ana.text("Discard your changes?")).toBeVisible();
        await ana.press("Cancel");
        await ana.field("Name").fill("Hikers");
        await ana.field("Description").fill("Trails, huts and weather");
        await chooseImage(ana, await photoWithMetadata(ana));
        await inspect(ana, "create-community");
        await ana.press("Create");
        await expect(channelRow(ana)).toBeVisible();
    });

    const link = await inviteLink(ana);
    await openChannel(ana);
    await ana.send("Before you came");
    await expect(ana.message("Before you came")).toContainText("Sent");
    await ana.close();

    await test.step("joining, reading and posting need no owner", async () => {
        await enterLink(ben, `Come along: ${link}.`);
        await expect(ben.text("Trails, huts and weather")).toBeVisible();
        await expect(
            ben.page.locator("img[src^='data:image/jpeg']"),
        ).toBeVisible();
        await inspect(ben, "invite-preview");
        await ben.press("Join");
        await channelRow(ben).click();
        await expect(
            ben.message("Before you came").getByLabel("Owner", { exact: true }),
        ).toBeVisible();
        await ben.send("Glad to be here");
        await expect(ben.message("Glad to be here")).toContainText("Sent");
    });

    await test.step("the owner finds the post and the member", async () => {
        await ana.reopen();
        await ana.tab("Communities");
        await expect(channelRow(ana).getByLabel("1 unread")).toBeVisible();
        await expect(ana.button("Hikers, 1 unread, open")).toBeVisible();
        await expect(memberRow(ana)).toHaveText([/Ana/, /Ben/]);
        await inspect(ana, "community");
    });

    await test.step("a removed member keeps what they had, and gets no more", async () => {
        await removeMember(ana, "Ben");
        await expect(ben.text(/removed/)).toBeVisible();
        await expect(ben.field("Message")).toBeHidden();
        await openChannel(ana);
        await ana.send("Just us now");
        await expect(ana.message("Just us now")).toContainText("Sent");
        await ben.restart();
        await ben.tab("Communities");
        await inspect(ben, "community-removed");
        await openChannel(ben);
        await expect(
            ben.message(/Before you came|Glad to be here/),
        ).toHaveCount(2);
        await expect(ben.message("Just us now")).toBeHidden();
    });

    await test.step("they return by no link until they are unbanned", async () => {
        await enterLink(ben, link);
        await ben.press("Ask to join");
        await expect(ben.page.getByRole("alert")).toHaveText(/removed/);
        await enterLink(ben, await inviteLink(ana));
        await ben.press("Join");
        await expect(ben.page.getByRole("alert")).toHaveText(/removed/);

        await ana.press("Members");
        await ana.press("Banned");
        await inspect(ana, "banned");
        await ana.press("Unban Ben");
        await ana.press("Unban");
        await expect(ana.text(/^Nobody is banned/)).toBeVisible();
        await ben.press("Join");
        await channelRow(ben).click();
        await ben.send("Back again");
        await openChannel(ana);
        await expect(ana.message("Back again")).toBeVisible();
    });
});

test("an owner runs channels and invites, and members find each other", async ({
    newPerson,
    newUser,
}) => {
    const [ana, ben, twin] = await Promise.all(
        ["Ana", "Ben", "Ben"].map(newUser),
    );
    await createCommunity(ana, "Hikers");

    await test.step("an invite has a use limit, and a bad link says why", async () => {
        await ana.press("Invite");
        await expect(ana.text(/^No invite is open/)).toBeVisible();
        await ana.press("New invite");
        await ana.page.getByRole("radio", { name: "1 use" }).click();
        await inspect(ana, "new-invite");
        await ana.press("Make invite");
        const link = await ana.page.getByTestId("invite-link").innerText();
        await expect(ana.button("Make invite")).toBeHidden();
        await inspect(ana, "invite");
        await joinCommunity(ben, link);
        await expect(ana.text(/^No invite is open/)).toBeVisible();
        for (const [text, fault] of [
            [link, /use limit/],
            [link.slice(0, 50), /damaged or cut short/],
            ["https://example.com", /not an invite link/],
        ]) {
            await enterLink(twin, text);
            await expect(twin.page.getByRole("alert")).toHaveText(fault);
        }
    });

    await test.step("an invite in a chat is a card", async () => {
        await ana.press("New invite");
        await ana.press("Make invite");
        await expect(ana.text("0, no limit")).toBeVisible();
        const link = await ana.page.getByTestId("invite-link").innerText();
        await ana.startChat(await twin.chatKey());
        await ana.send(link);
        await twin.openChat("Ana");
        await twin.press("Accept");
        await twin.press(/^Community invite/);
        await twin.press("Join");
        await expect(channelRow(twin)).toBeVisible();
    });

    await test.step("two members with one name differ by their tags", async () => {
        await ben.press("Members");
        await expect(memberRow(ben)).toHaveCount(3);
        const [own, other] = await memberRow(ben, "Ben").allInnerTexts();
        expect(own).not.toContain(other);
        await inspect(ben, "members");
        await ben.field("Search members").fill("ÁNA");
        await expect(memberRow(ben)).toHaveText([/Ana/]);
        await memberRow(ben).click();
        await inspect(ben, "member-card");
        await ben.press("Message");
        await expect(
            ben.page.getByRole("switch", { name: "Share my wallet address" }),
        ).not.toBeChecked();
        await ben.press("Start chat");
        await ben.send("From the card");
        await ana.tab("Chats");
        await expect(ana.chatRow("From the card")).toContainText("Request");
    });

    await test.step("only the owner posts in an announcement channel", async () => {
        await ana.tab("Communities");
        await ana.press("Add channel");
        await ana.field("Channel name").fill("#Trail News");
        await ana.page
            .getByRole("switch", { name: "Announcements only" })
            .check();
        await inspect(ana, "new-channel");
        await ana.press("Save");
        await channelRow(ana, "trail-news").click();
        await ana.send("The hut is open");
        await openChannel(ben, "trail-news");
        await expect(ben.message("The hut is open")).toBeVisible();
        await expect(ben.text(/^Only the owner/)).toBeVisible();
        await expect(ben.field("Message")).toBeHidden();
    });

    await test.step("a mention shows in a muted channel", async () => {
        await ana.tab("Communities");
        await ana.longPress(channelRow(ana));
        await ana.press("Notifications");
        await inspect(ana, "notification-levels");
        await ana.page.getByRole("radio", { name: /^None/ }).click();
        await openChannel(ben);
        await ben.send("Buy cheap boots");
        await ben.field("Message").fill("Ready, @a");
        await expect(ben.button(/^Ana 0x/)).toBeVisible();
        await inspect(ben, "mention");
        await ben.press(/^Ana 0x/);
        await ben.press("Send message");
        await expect(channelRow(ana).getByLabel("1 mention")).toBeVisible();
        await expect(channelRow(ana).getByLabel(/unread/)).toBeHidden();
    });

    await test.step("the owner deletes a post, edits the community and deletes a channel", async () => {
        await openChannel(ana);
        await expect(ana.message("Ready, @Ana")).toBeVisible();
        await inspect(ana, "channel");
        await ana.chooseForMessage("Buy cheap boots", "Delete for everyone");
        await ana.press("Delete");
        await expect(ben.message("Buy cheap boots")).toBeHidden();

        await ben.tab("Communities");
        await ana.tab("Communities");
        await ana.press("Edit");
        await ana.press(/^#trail-news/);
        await ana.field("Channel name").fill("huts");
        await ana.press("Save");
        await expect(channelRow(ben, "huts")).toBeVisible();
        await ana.field("Name").fill("Hill walkers");
        await inspect(ana, "edit-community");
        await ana.press("#huts Announcements only");
        await ana.press("Delete channel");
        await ana.press("Delete");
        await ana.enterPasscode();
        await ana.press("Save changes");
        await expect(ben.text("Hill walkers")).toBeVisible();
        await expect(channelRow(ben, "huts")).toBeHidden();
    });

    await test.step("a change made offline waits", async () => {
        await ana.goOffline();
        await ana.press("Add channel");
        await ana.field("Channel name").fill("gear");
        await ana.press("Save");
        await expect(ana.text("Waiting to send: Add #gear")).toBeVisible();
        await ana.goOnline();
        await expect(channelRow(ben, "gear")).toBeVisible();
    });

    await test.step("a member leaves", async () => {
        await twin.press("Community options");
        await twin.press("Leave community");
        await twin.press("Leave");
        await expect(twin.text(EMPTY)).toBeVisible();
        await expect(ben.text("2 members")).toBeVisible();
    });

    await test.step("the phrase alone brings back ownership", async () => {
        await ana.close();
        const restored = await newPerson();
        await restored.restoreIdentity(ana.phrase);
        await restored.tab("Communities");
        await expect(channelRow(restored, "gear")).toBeVisible();
        await restored.press("Community options");
        await restored.press("Delete community");
        await restored.press("Delete");
        await restored.enterPasscode();
        await expect(restored.text(EMPTY)).toBeVisible();
        await expect(ben.text(/deleted this community/)).toBeVisible();
    });
});
