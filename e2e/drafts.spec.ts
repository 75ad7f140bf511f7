import { randomBytes } from "node:crypto";

import { ROOMS } from "./chats/rooms.ts";
import { expect, test } from "./support/index.ts";
import { photoWithMetadata } from "./support/photo.ts";

const BIG_FILE = {
    buffer: randomBytes(2 * 1024 * 1024),
    mimeType: "application/zip",
    name: "maps.zip",
};

test("a draft keeps its file and reply, and Send takes exactly the draft", async ({
    newUser,
    stack,
}) => {
    const [ana, ben] = await Promise.all([newUser("Ana"), newUser("Ben")]);
    const room = ROOMS["a chat"];
    await room.meet(ana, ben);
    await expect(ben.field("Message")).toBeVisible();

    await test.step("a short chat is still at its end after its details", async () => {
        for (const person of [ana, ben]) {
            await person.press("Chat details");
            await expect(person.button("Search this chat")).toBeVisible();
            await person.back();
            await person.field("Message").fill("Back");
            await expect(person.button("Jump to latest")).toBeHidden();
            await person.field("Message").clear();
        }
    });

    await test.step("the photo and the reply outlast a restart", async () => {
        await ben.chooseForMessage("Hello", "Reply");
        await ben.press("Attach");
        await ben.chooseFile("Photo", await photoWithMetadata(ben));
        await expect(ben.button("Remove attachment")).toBeVisible();
        await ben.restart();
        await expect(ben.chatRow(/Draft: Photo/)).toBeVisible();
        await room.open(ben);
        await expect(ben.button("Cancel reply")).toBeVisible();
        await ben.screenshot("draft");
        await ben.send("The view");
        await expect(ana.message("The view")).toContainText("Hello");
        await expect(ben.button("Remove attachment")).toBeHidden();
    });

    await test.step("what is typed while a big file leaves is the next draft", async () => {
        await ben.press("Attach");
        await ben.chooseFile("File", BIG_FILE);
        await ben.field("Message").fill("The maps");
        await ben.press("Send message");
        await expect(ben.button("Remove attachment")).toBeHidden();
        await ben.field("Message").fill("And then");
        await expect(ana.message("The maps")).toContainText("maps.zip");
        await expect(ben.field("Message")).toHaveValue("And then");
    });

    await test.step("Back at once leaves no caption behind", async () => {
        await ben.press("Attach");
        await ben.chooseFile("File", BIG_FILE);
        await ben.field("Message").fill("Secret caption");
        await ben.press("Send message");
        await ben.back();
        await expect(ben.chatRow(/You: .*Secret caption/)).toBeVisible();
        await room.open(ben);
        await expect(ben.field("Message")).toHaveValue("");
    });

    await test.step("a server that is down is not called being offline", async () => {
        await stack.stopServer();
        await expect(ben.text(/^The server can't be reached\./)).toBeVisible();
        await ben.goOffline();
        await expect(ben.text(/^You're offline\./)).toBeVisible();
    });
});
