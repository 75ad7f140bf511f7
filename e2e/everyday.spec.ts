import { randomBytes } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";

import { ROOMS } from "./chats/rooms.ts";
import { expect, test } from "./support/index.ts";
import { inspect } from "./support/inspect.ts";
import { PHOTO_SECRET, photoWithMetadata } from "./support/photo.ts";

test.slow();

const MEGABYTE = 1024 * 1024;
/** In the browser, each pass over the largest file is JavaScript ciphers for 15 to 30 s. */
const LARGE_FILE = { timeout: 90_000 };

async function attach(person, kind, file) {
    await person.press("Attach");
    await person.chooseFile(kind, file);
}

async function download(person, button) {
    const started = person.page.waitForEvent("download", LARGE_FILE);
    await person.press(button);
    return readFileSync(await (await started).path());
}

for (const [name, room] of Object.entries(ROOMS)) {
    test(`writing in ${name}`, async ({ newUser }) => {
        const [ana, ben] = await Promise.all([newUser("Ana"), newUser("Ben")]);
        await room.meet(ana, ben);

        await test.step("reactions", async () => {
            await ana.send("Meet at the Café Rouge");
            await ben.openMessageMenu("Café Rouge");
            await expect(ben.button("Reply")).toBeVisible();
            await expect(ben.button("Edit")).toBeHidden();
            await expect(ben.button("Delete for everyone")).toBeHidden();
            await inspect(ben, "message-menu");
            await ben.press("React with 👍");
            await ana.press("👍 1");
            await ben.press("👍 2, with yours");
            await expect(ana.button("👍 1, with yours")).toBeVisible();
        });

        await test.step("copy, edit and delete for everyone", async () => {
            await ana.send("At nine");
            await ben.chooseForMessage("At nine", "Copy");
            await expect.poll(() => ben.clipboard()).toBe("At nine");
            await ana.chooseForMessage("At nine", "Edit");
            await ana.field("Message").fill("At ten");
            await ana.saveEdit();
            await expect(ben.message("At ten")).toContainText("Edited");
            await ana.chooseForMessage("At ten", "Delete for everyone");
            await ana.press("Delete");
            await expect(
                ben.message("This message was deleted."),
            ).toBeVisible();
            await expect(ben.message("At ten")).toBeHidden();
        });

        await test.step("what is typed stays text", async () => {
            const markup =
                '<img src=x onerror="alert(1)"> 2*3*4 snake_case_name';
            for (const text of [markup, "مرحبا بالعالم 👩‍👩‍👧", "W".repeat(90)]) {
                await ana.send(text);
                await expect(ben.text(text)).toBeVisible();
            }
            await ana.send("**Bold** and `code`");
            await expect(ben.text("Bold and code")).toBeVisible();
            await expect(ben.text("code")).toHaveCSS("font-family", /Chivo/);
            await inspect(ben, "odd-text");
        });

        await test.step("a long text is counted, and never cut", async () => {
            await ana.field("Message").fill("a".repeat(4001));
            await expect(
                ana.text("Too long by 1 · 4,001 / 4,000"),
            ).toBeVisible();
            await expect(ana.button("Send message")).toBeDisabled();
            await expect(ana.field("Message")).toHaveValue("a".repeat(4001));
        });

        await test.step("a reply jumps to its original, and back to the latest", async () => {
            await ben.chooseForMessage("Café Rouge", "Reply");
            await inspect(ben, "replying");
            for (let line = 1; line <= 6; line++)
                await ana.send(`Filler ${line}${"\n.".repeat(8)}`);
            await ben.send("See you there");
            await expect(ana.message("See you there")).toBeInViewport();
            const original = ana
                .message("Café Rouge")
                .filter({ hasNotText: "See you" });
            await expect(original).not.toBeInViewport();
            await ana.press(/^In reply to You: Meet at/);
            await expect(original).toBeInViewport();
            await ana.press("Jump to latest");
            await expect(ana.message("See you there")).toBeInViewport();
        });

        await test.step("a draft survives a restart", async () => {
            await ben.field("Message").fill("Half a thought");
            await ben.tab("Settings");
            await ben.press("Lock app");
            await expect(ben.field("Passcode")).toBeVisible();
            await ben.restart();
            await room.open(ben);
            await expect(ben.field("Message")).toHaveValue("Half a thought");
        });

        await test.step("search ignores case and accents", async () => {
            await ben.tab("Chats");
            await ben.press("Search");
            await ben.field("Search for").fill("CAFE rou");
            const hits = ben.page.getByTestId("search-hit");
            await expect(hits).toHaveText([/Café Rouge/]);
            await inspect(ben, "search");
            await hits.click();
            await expect(ben.message("Café Rouge").first()).toBeInViewport();
        });

        await test.step("a link is fetched only after a tap, by our browser", async () => {
            const asked = [];
            await ben.context.route("https://trails.example/**", (route) => {
                asked.push(route.request().url());
                return route.fulfill({
                    body: "A map",
                    contentType: "text/html",
                });
            });
            await room.open(ben);
            await ana.send("The map: https://trails.example/map.");
            const link = ben.page.getByRole("link", { name: "trails.example" });
            await expect(link).toHaveText("https://trails.example/map");
            expect(asked).toEqual([]);
            await link.click();
            await expect(ben.field("Address bar")).toHaveValue(
                /trails\.example/,
            );
            await expect
                .poll(() => asked)
                .toContain("https://trails.example/map");
        });

        await test.step("deleting the conversation leaves the other's copy", async () => {
            await ana.press("Chat details");
            await ana.press("Delete conversation");
            await ana.press("Delete");
            await expect(ana.page.getByRole("tablist")).toBeVisible();
            await room.open(ben);
            await expect(ben.message("The map")).toBeVisible();
            await ben.send("A new start");
            await room.open(ana);
            await expect(ana.message(/./)).toHaveText([/A new start/]);
            await expect(ana.text("Today")).toBeVisible();
        });
    });

    test(`photos, files and disappearing messages in ${name}`, async ({
        newUser,
    }) => {
        const [ana, ben] = await Promise.all([newUser("Ana"), newUser("Ben")]);
        await room.meet(ana, ben);

        await test.step("a photo arrives without its metadata", async () => {
            await attach(ana, "Photo", await photoWithMetadata(ana));
            await expect(ana.text(/Metadata removed/)).toBeVisible();
            await inspect(ana, "attached");
            await ana.send("From the ridge");
            await expect(ben.button("View photo")).toBeVisible();
            await inspect(ben, "photo");
            await ben.press("View photo");
            await inspect(ben, "photo-viewer");
            const saved = await download(ben, "Save photo");
            expect(saved.length).toBeGreaterThan(2000);
            expect(saved.includes(PHOTO_SECRET)).toBe(false);
            await ben.page
                .getByRole("dialog")
                .getByRole("button", { name: "Back" })
                .click();
        });

        await test.step("a file over 25 MB is refused, and one of 25 MB arrives whole", async () => {
            const bytes = randomBytes(25 * MEGABYTE);
            const file = test.info().outputPath("maps.pdf");
            writeFileSync(file, Buffer.alloc(bytes.length + 1));
            await attach(ana, "File", file);
            await expect(ana.page.getByRole("alert")).toHaveText(/25 MB/);
            writeFileSync(file, bytes);
            await ana.goOffline();
            await attach(ana, "File", file);
            await ana.button("Send message").click(LARGE_FILE);
            await expect(ana.message("maps.pdf")).toContainText(
                "Queued",
                LARGE_FILE,
            );
            await ana.goOnline();
            await expect(ben.message("maps.pdf")).toBeVisible(LARGE_FILE);
            const saved = await download(ben, /^Save maps\.pdf/);
            expect(saved.equals(bytes)).toBe(true);
        });

        await test.step("a muted conversation raises no badge", async () => {
            await ben.press("Chat details");
            await room.mute(ben);
            await ben.back();
            await ben.back();
            await ana.send("Quietly");
            await expect(ben.text("Quietly")).toBeVisible();
            await expect(ben.page.getByRole("tablist")).not.toContainText("1");
            await room.open(ben);
        });

        await test.step("a disappearing message goes from both screens", async () => {
            await ana.press("Chat details");
            await ana.press(/^Disappearing messages/);
            await inspect(ana, "timer");
            await ana.page.getByRole("radio", { name: "30 seconds" }).click();
            await expect(ben.text("Disappears after 30 seconds")).toBeVisible();
            await ana.back();
            await ben.send("The door code is 4471");
            await expect(ana.message("door code")).toBeVisible();
            for (const person of [ana, ben]) {
                await expect(person.message("door code")).toBeHidden({
                    timeout: 60_000,
                });
                await expect(person.message("Quietly")).toBeVisible();
            }
        });
    });
}
