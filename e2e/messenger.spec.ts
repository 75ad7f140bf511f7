import { expect, test } from "./support/index.ts";
import { inspect } from "./support/inspect.ts";

const EMPTY = "No chats yet. Add a contact to start.";

test("two people meet and chat, offline and on (acceptance checks 1, 4 and 5)", async ({
    newPerson,
}) => {
    const [ana, ben] = [await newPerson(), await newPerson()];
    await Promise.all([ana.createIdentity(), ben.createIdentity()]);

    await test.step("a new identity has no chats", async () => {
        await expect(ana.text(EMPTY)).toBeVisible();
        await inspect(ana, "chats-empty");
        await ana.setDisplayName("Ana Lindqvist");
    });

    const benKey = await ben.chatKey();
    await test.step("a chat key can be shown and copied", async () => {
        expect(benKey).toMatch(/^0x04[0-9a-f]{128}$/);
        await ben.press("My chat key");
        await inspect(ben, "my-chat-key");
        await ben.press("Copy");
        await expect.poll(() => ben.clipboard()).toBe(benKey);
        await ben.back();
    });

    await test.step("a bad key is refused, and a wrapped one is taken", async () => {
        const ownKey = await ana.chatKey();
        await ana.press("New chat");
        for (const [key, refusal] of [
            [ownKey, "This is your own chat key."],
            [`0x04${"11".repeat(64)}`, "Invalid chat key."],
            ["0x1234", "Invalid chat key."],
        ]) {
            await ana.field("Chat key").fill(key);
            await ana.press("Start chat");
            await expect(ana.text(refusal)).toBeVisible();
        }
        await expect(
            ana.page.getByRole("switch", { name: "Share my wallet address" }),
        ).not.toBeChecked();
        await inspect(ana, "new-chat");
        await ana.startChat(` ${benKey.slice(0, 70)}\n${benKey.slice(70)}\n`, {
            nickname: "Ben",
        });
        await inspect(ana, "conversation-empty");
        await ana.back();
        await ana.press("New chat");
        await ana.field("Chat key").fill(benKey);
        await expect(ana.text(/is already your contact/)).toBeVisible();
        await ana.screenshot("new-chat-known");
        await ana.press("Start chat");
    });

    await test.step("a stranger's first message is a request", async () => {
        await ana.send("Hello, it's Ana");
        await expect(ben.chatRow("Hello, it's Ana")).toContainText("Request");
        await expect(ben.page.getByRole("tablist")).toContainText("1");
        await inspect(ben, "chats-request");
        await ben.openChat("Ana Lindqvist");
        await expect(ben.message("Hello, it's Ana")).toBeVisible();
        await expect(ben.field("Message")).toBeHidden();
        await inspect(ben, "conversation-request");
        await ben.press("Accept");
        await ben.send("Hi Ana");
        await expect(ana.message("Hi Ana")).toBeVisible();
        await expect(ben.message("Hi Ana")).toContainText("Delivered");
    });

    await test.step("a message is queued, then sent, then delivered", async () => {
        await ben.close();
        await ana.goOffline();
        await ana.send("From the tunnel");
        await expect(ana.message("From the tunnel")).toContainText("Queued");
        await expect(ana.text(/You're offline\./)).toBeVisible();
        await inspect(ana, "conversation-offline");
        await ana.goOnline();
        await expect(ana.message("From the tunnel")).toContainText("Sent");
        await ana.send("Out again");
        await ben.reopen();
        await expect(ana.message("From the tunnel")).toContainText("Delivered");
    });

    await test.step("unread messages are counted and marked", async () => {
        await expect(
            ben.chatRow("Out again").getByLabel("2 unread"),
        ).toBeVisible();
        await ben.openChat("Out again");
        await expect(ben.text("New messages")).toBeVisible();
        await inspect(ben, "conversation");
        await ben.back();
        await expect(ben.page.getByLabel(/\d unread/)).toHaveCount(0);
    });

    await test.step("a local delete leaves the other's copy", async () => {
        await ben.openChat("Out again");
        await ben.chooseForMessage("Out again", "Delete for me");
        await ben.press("Delete");
        await expect(ben.message("Out again")).toBeHidden();
        await expect(ana.message("Out again")).toBeVisible();
    });

    await test.step("both see one safety number", async () => {
        const numbers = [];
        for (const person of [ana, ben]) {
            await person.press("Chat details");
            await person.press("Safety number");
            numbers.push(
                await person.page.getByTestId("safety-number").innerText(),
            );
        }
        expect(numbers[0]).toMatch(/^(\d{5}\s){11}\d{5}$/);
        expect(numbers[1]).toBe(numbers[0]);
        for (const [code, verdict] of [
            ["1".repeat(60), /The numbers differ/],
            [numbers[0], /The numbers match/],
        ]) {
            await ben.press("Scan their code");
            await ben.field("Paste the safety number").fill(code);
            await ben.press("Continue");
            await expect(ben.text(verdict)).toBeVisible();
        }
        await inspect(ben, "safety-number");
        await ben.back();
    });

    await test.step("a restarted app rings while it is locked, and a tap leads to the chat", async () => {
        // Headless Chromium refuses notifications, so the page gets a stand-in.
        await ben.context.addInitScript(`
            window.shown = [];
            window.Notification = class {
                static permission = "granted";
                static requestPermission = async () => "granted";
                constructor(title) { this.title = title; shown.push(this); }
                close() {}
            };`);
        await ben.restart({ unlock: false });
        await ana.openChat("Ben");
        await ana.send("Are you awake?");
        await expect
            .poll(() => ben.page.evaluate("shown.map(({ title }) => title)"))
            .toEqual(["New message"]);
        await expect(ana.message("Are you awake?")).toContainText("Sent");
        await ben.page.evaluate("shown[0].onclick()");
        await ben.enterPasscode();
        await expect(ben.message("Are you awake?")).toBeVisible({
            timeout: 60_000,
        });
        expect(await ben.page.evaluate("shown.length")).toBe(1);
        await ben.press("Chat details");
    });

    await test.step("a blocked contact's messages are dropped", async () => {
        await ben.press(/^Nickname/);
        await ben.field("Nickname").fill("Annie");
        await ben.press("Save");
        await expect(ben.text("Calls themselves Ana Lindqvist")).toBeVisible();
        await inspect(ben, "chat-details");
        await ben.press("Block contact");
        await ben.press("Block");
        await ben.tab("Chats");
        await expect(ben.text(EMPTY)).toBeVisible();

        await ana.openChat("Ben");
        await ana.send("Unwanted");
        await expect(ana.message("Unwanted")).not.toContainText("Queued");
        // A mailbox is read in order, so once a later message shows, Ana's has been dealt with.
        const cleo = await newPerson();
        await cleo.createIdentity();
        await cleo.startChat(benKey);
        await cleo.send("Free coins at https://prize.example/claim");
        await ben.openChat("Free coins");
        await expect(ben.message("Free coins")).toBeVisible();
        await expect(ben.page.getByRole("link")).toHaveCount(0);
        await ben.press("Block");
        await expect(ben.button("Unblock")).toBeVisible();

        await ben.back();
        await ben.press("Blocked contacts (2)");
        await inspect(ben, "blocked");
        await ben.press("Unblock Annie");
        await ben.openChat("Annie");
        await ana.send("Welcome back");
        await expect(ben.message("Welcome back")).toBeVisible();
        await expect(ben.message("Unwanted")).toBeHidden();
    });
});
