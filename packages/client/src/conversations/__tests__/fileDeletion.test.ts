import { expect, test } from "vitest";

import { blobDeleteHash, blobDeleteToken } from "@ecmw/crypto/blobs";
import { until } from "@ecmw/testkit";
import { HOUR } from "@ecmw/wire";
import { deleteBlobs, putBlob } from "@ecmw/wire/blobs";

import { downloadPart } from "../attachments/download.ts";
import { attachmentOf } from "../index.ts";
import { partsOnServer, sendTwoParts, untilNoParts } from "./fileSupport.ts";
import { tabletOf, twoFriends } from "./support.ts";

const scene = twoFriends();

async function delivered() {
    const { ann, bob } = scene;
    const sent = await sendTwoParts(ann, bob.chatKey);
    await until(() =>
        bob.account.history.get({ ...sent, conversationId: ann.chatKey }),
    );
    return sent;
}

test("a file deleted offline leaves the server after a restart, and one deleted for me stays", async () => {
    const { ann, bob } = scene;
    const [forMe, forEveryone] = [await delivered(), await delivered()];
    ann.setOnline(false);
    await ann.account.chats.deleteLocally(forMe);
    await ann.account.retractions.deleteForEveryone(forEveryone);
    await ann.restart();
    expect(await partsOnServer(bob, forEveryone)).toBe(2);
    ann.setOnline(true);
    await untilNoParts(bob, forEveryone);
    await scene.world.settle();
    expect(await partsOnServer(bob, forMe)).toBe(2);
});

test("a device that did not upload it can delete it", async () => {
    const { ann, bob, world } = scene;
    const tablet = await tabletOf(world, ann);
    const sent = await delivered();
    await until(() => tablet.account.history.get(sent));
    ann.setOnline(false);
    await tablet.account.retractions.deleteForEveryone(sent);
    await untilNoParts(bob, sent);
});

test("a part that lands after the deletion goes too", async () => {
    const { ann, bob } = scene;
    const [uploading, deleted, landed] = [0, 1, 2].map(() =>
        Promise.withResolvers(),
    );
    ann.link.intercept = async (request, forward) => {
        if (request.url.endsWith(deleteBlobs.path))
            return forward(request).finally(deleted.resolve);
        if (!request.url.endsWith(putBlob.path)) return forward(request);
        uploading.resolve();
        await deleted.promise;
        return forward(request).finally(landed.resolve);
    };
    const sent = await sendTwoParts(ann, bob.chatKey);
    await uploading.promise;
    await ann.account.retractions.deleteForEveryone(sent);
    await landed.promise;
    await untilNoParts(bob, sent);
});

test("a reader who uploads the same part can neither delete it nor stop its deletion", async () => {
    const { ann, bob } = scene;
    const { primitives } = bob;
    const { http, self } = bob.account;
    const sent = await delivered();
    const [name] = attachmentOf(sent).blobNames;
    const token = blobDeleteToken(primitives, self.accountSecret, name);
    await http.call(putBlob, {
        body: {
            ciphertext: await downloadPart({ http, primitives }, name),
            deleteHash: blobDeleteHash(primitives, token),
        },
    });
    await http.call(deleteBlobs, { body: { parts: [{ name, token }] } });
    expect(await partsOnServer(bob, sent)).toBe(2);

    await ann.account.retractions.deleteForEveryone(sent);
    await untilNoParts(bob, sent);
});

test("a disappearing direct message's file waits for its reader", async () => {
    const { ann, bob, world } = scene;
    await ann.account.timers.set(bob.chatKey, 30);
    bob.setOnline(false);
    const sent = await sendTwoParts(ann, bob.chatKey);
    await until(
        async () => (await ann.account.history.get(sent)).state === "sent",
    );
    await world.advance(2 * HOUR);
    bob.setOnline(true);
    expect(await partsOnServer(bob, sent)).toBe(2);
});
