import { channelRow, createCommunity, enterLink } from "./communities/steps.ts";
import { expect, test } from "./support/index.ts";
import { inspect } from "./support/inspect.ts";

test.slow();

test("a link that needs approval keeps people waiting until the owner decides", async ({
    newUser,
}) => {
    const [ana, ben] = await Promise.all(["Ana", "Ben"].map(newUser));
    await createCommunity(ana, "Hikers");
    await ana.press("Invite");
    await ana.press("New invite");
    await ana.page.getByRole("radio", { name: "After approval" }).click();
    await inspect(ana, "new-approval-invite");
    await ana.press("Make invite");
    const link = await ana.page.getByTestId("invite-link").innerText();
    await expect(ana.button("Make invite")).toBeHidden();
    await ana.back();

    const ask = async () => {
        await enterLink(ben, link);
        await ben.field("Note").fill("We met on Sunday's walk");
        await inspect(ben, "ask-to-join");
        await ben.press("Ask to join");
        await expect(ben.text(/^Waiting for approval/)).toBeVisible();
        await expect(ana.text("1 waiting")).toBeVisible();
    };

    await test.step("a request can be taken back", async () => {
        await ask();
        await inspect(ben, "waiting-for-approval");
        await inspect(ana, "join-requests-count");
        await ben.press("Cancel request");
        await ben.press("Confirm");
        await expect(ana.text("1 waiting")).toBeHidden();
    });

    await test.step("an approval lets them in with no tap of theirs", async () => {
        await ask();
        await ana.press(/^Join requests/);
        await expect(ana.text("We met on Sunday's walk")).toBeVisible();
        await inspect(ana, "join-requests");
        await ana.press("Approve Ben");
        await expect(ana.text(/^Nobody is waiting/)).toBeVisible();
        await expect(channelRow(ben)).toBeVisible();
    });
});
