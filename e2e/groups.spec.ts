import { memberRow } from "./communities/steps.ts";
import { expect, type Person, test } from "./support/index.ts";
import { inspect } from "./support/inspect.ts";

test.slow();

function tick(person: Person, name: string) {
    return person.page.getByRole("checkbox", { name }).click();
}

test("three friends make a group, and one is removed before the other accepts", async ({
    newUser,
}) => {
    const [ana, ben, cem] = await Promise.all(
        ["Ana", "Ben", "Cem"].map(newUser),
    );
    for (const friend of [ben, cem])
        await ana.startChat(await friend.chatKey());

    await test.step("it is made offline, and says what waits", async () => {
        await ana.tab("Chats");
        await ana.goOffline();
        await ana.press("New group");
        await ana.field("Name").fill("Us");
        await ana.press("Create");
        await expect(ana.text("Choose at least one contact.")).toBeVisible();
        for (const box of await ana.page.getByRole("checkbox").all())
            await box.click();
        await inspect(ana, "new-group");
        await ana.press("Create");
        await ana.send("Dinner on Friday?");
        await expect(ana.text("Waiting to send: 2 invites")).toBeVisible();
        await ana.screenshot("offline");
        await ana.goOnline();
        await expect(ana.text("1 member · 2 invited")).toBeVisible();
    });

    await test.step("an invitee accepts it as a request", async () => {
        await expect(ben.chatRow("invited you")).toContainText(
            /Us.*Ana.*Request/,
        );
        await ben.screenshot("chats-request");
        await ben.openChat("invited you");
        await inspect(ben, "group-request");
        await ben.press("Accept");
        await expect(ben.message("Dinner on Friday?")).toBeVisible();
        await ana.tab("Chats");
        await ben.send("Count me in");
        await expect(ana.chatRow("Count me in")).toContainText(
            /Us.*Ben.*: Count me in/,
        );
        await ana.screenshot("chats");
        await ana.tab("Communities");
        await expect(ana.text(/^No communities yet/)).toBeVisible();
    });

    await test.step("the owner renames it and removes a member", async () => {
        await ana.openChat("Count me in");
        await ana.press("Chat details");
        await expect(ana.page.getByTestId("invitee-row")).toHaveCount(1);
        await inspect(ana, "group-details");
        await ana.press("Rename");
        await ana.field("Name").fill("Friday");
        await ana.press("Save");
        await expect(
            ben.page.getByRole("heading", { name: "Friday" }),
        ).toBeVisible();
        await memberRow(ana, "Ben").click();
        await ana.press("Remove member");
        await ana.press("Remove");
        await expect(
            ben.text("You were removed from this group."),
        ).toBeVisible();
        await ana.press("Add people");
        await expect(ana.page.getByRole("checkbox")).toHaveCount(1);
        await tick(ana, "0x04");
        await ana.screenshot("add-people");
    });

    await test.step("the other still gets in, and leaves", async () => {
        await expect(cem.chatRow("invited you")).toContainText("Friday");
        await cem.openChat("invited you");
        await cem.press("Accept");
        await expect(cem.message("Dinner on Friday?")).toBeVisible();
        await cem.press("Chat details");
        await cem.press("Leave group");
        await cem.press("Leave");
        await expect(cem.button("New group")).toBeVisible();
        await expect(cem.chatRow("Friday")).toHaveCount(0);
    });
});
