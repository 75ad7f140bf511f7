import { randomBytes } from "node:crypto";
import { readFile } from "node:fs/promises";

import { createCommunity, openChannel } from "./communities/steps.ts";
import { expect, type Person, test } from "./support/index.ts";

const asFile = (name: string, buffer: Buffer) => ({
    buffer,
    mimeType: "application/octet-stream",
    name,
});

async function downloaded(person: Person, start: () => Promise<void>) {
    const download = person.page.waitForEvent("download", { timeout: 60_000 });
    await start();
    return readFile(await (await download).path());
}

test("a backup brings a chat, a channel and a file to a restored phone", async ({
    newPerson,
    newUser,
}) => {
    const [ann, bob] = await Promise.all([newUser("Ann"), newUser("Bob")]);
    const map = randomBytes(700_000);
    await ann.startChat(await bob.chatKey(), { nickname: "Bobby" });
    await ann.send("The key is under the mat");
    await ann.press("Attach");
    await ann.chooseFile("File", asFile("map.pdf", map));
    await expect(ann.button("Remove attachment")).toBeVisible();
    await ann.press("Send message");
    await expect(ann.message("map.pdf")).toContainText(/Sent|Delivered/);
    await createCommunity(ann, "Hikers");
    await openChannel(ann);
    await ann.send("Trail at nine");

    await ann.tab("Settings");
    await ann.press(/Last backup: None yet/);
    await ann.screenshot("backup");
    await ann.press("Save backup");
    await ann.screenshot("passcode");
    const backup = await downloaded(ann, () => ann.enterPasscode());
    await expect(ann.text(/^Saved as Messenger backup/)).toBeVisible();
    await expect(ann.page.getByTestId("last-backup")).toHaveText(/^Today, /);
    await ann.screenshot("saved");
    await ann.close();

    const restored = await newPerson();
    await restored.restoreIdentity(ann.phrase);
    await restored.tab("Settings");
    await restored.press(/Last backup: None yet/);
    const importFile = (bytes: Buffer) =>
        restored.chooseFile("Import backup", asFile("backup.ecmw", bytes));
    await importFile(backup.subarray(0, -1));
    await expect(restored.text(/^This backup is cut short/)).toBeVisible();
    await restored.screenshot("refused");
    await importFile(backup);
    await expect(restored.text(/^Imported \d messages\.$/)).toBeVisible();
    await importFile(backup);
    await expect(
        restored.text("The backup has no messages to add."),
    ).toBeVisible();
    await restored.back();
    await restored.screenshot("settings");

    await restored.goOffline();
    await openChannel(restored);
    await expect(restored.message("Trail at nine")).toHaveCount(1);
    await restored.openChat("Bobby");
    await expect(restored.message("The key is under the mat")).toHaveCount(1);
    const saved = await downloaded(restored, () =>
        restored.press(/^Save map\.pdf/),
    );
    expect(saved.equals(map)).toBe(true);
});
