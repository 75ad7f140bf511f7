import { afterEach, expect, it, vi } from "vitest";

import { greetOwner, inviteKeys } from "@ecmw/crypto/communities";
import { nodePrimitives, until } from "@ecmw/testkit";
import {
    channelOf,
    inviteLink,
    post,
    removeFrom,
} from "@ecmw/testkit/communities";
import { leavesOf } from "@ecmw/testkit/fuzz";
import { encode } from "@ecmw/wire";

import { definedCollections } from "../../core/database/index.ts";
import { parseInviteLink } from "../formats/inviteLink.ts";
import {
    askAs,
    credentialsOf,
    detailOf,
    hikers,
    lieTo,
    namesIn,
    stateOf,
} from "./support.ts";

const scene = hikers();
afterEach(() => vi.restoreAllMocks());

/** Returns all that these phones have sent the server since, and each ciphertext in it with its nonce and context. */
function wiretap(...phones) {
    const spies = phones.map(({ primitives }) =>
        vi.spyOn(primitives, "encrypt"),
    );
    const sent = [];
    for (const { link } of phones) {
        link.outgoing = (frame) => (sent.push(encode(frame)), [frame]);
        link.intercept = (request, forward) => {
            sent.push(request.body ?? new Uint8Array());
            return forward(request);
        };
    }
    return () => {
        const traffic = Buffer.concat(sent.splice(0));
        const boxes = spies
            .flatMap(({ mock }) =>
                mock.calls.map(([, nonce, , context], index) => ({
                    nonce,
                    context,
                    box: Buffer.from(mock.results[index].value),
                })),
            )
            .filter(({ box }) => traffic.includes(box));
        return { boxes, traffic };
    };
}

/** Every 32 bytes that the phone stores, and all that it can derive for the community. */
async function keysOf(phone, id, link) {
    const { account, primitives } = phone;
    const { config, db, self } = account;
    const stored = [];
    for (const collection of definedCollections())
        for (const scope of ["", id])
            stored.push(await db.list(collection, { scope }));
    const { keys } = credentialsOf(phone, id);
    const { secret } = parseInviteLink(link, config.serverUrl);
    return leavesOf([
        stored,
        [self.accountSecret, self.chat, keys, secret],
        inviteKeys(primitives, secret),
        greetOwner(primitives, id, keys, stateOf(phone, id)),
    ]).filter((leaf) => leaf instanceof Uint8Array && leaf.length === 32);
}

function openedBy(keys, boxes) {
    return boxes.flatMap(({ box, context, nonce }) => {
        const plaintext = keys
            .map((key) => nodePrimitives.decrypt(key, nonce, box, context))
            .find(Boolean);
        return plaintext ? [Buffer.from(plaintext).toString("latin1")] : [];
    });
}

/** A link outlives a removal, and still opens the community's name, description and image. */
const beyondPreviews = (opened) =>
    opened.filter(
        (text) => !text.includes("noteKeys") || text.includes("epochKey"),
    );

it("opens nothing but their link's keyless preview for a removed member who has every later ciphertext and all their old keys", async () => {
    const { olga, ann, bob, id, link, general } = scene;
    const { communities } = olga.account;
    const recorded = wiretap(olga, ann);
    await post(ann, general, "Marmot before", [bob]);
    await communities.edit(id, { description: "Marmot description" });
    const before = recorded();

    await removeFrom(olga, id, bob);
    const image = new Uint8Array(Buffer.from("Secret image"));
    await communities.edit(id, { name: "Secret name", image });
    await communities.addChannel(id, { name: "secret-channel" });
    await inviteLink(olga, id);
    await communities.revokeInvite(id, detailOf(olga, id).invites[0].key);
    await ann.account.settings.update({ displayName: "Secret Ann" });
    const hidden = await channelOf(ann, id, "secret-channel");
    const said = await post(ann, hidden, "Secret post", [olga]);
    await ann.account.edits.save(said, "Secret edit");
    const file = { bytes: image, name: "Secret file" };
    const shared = await ann.account.files.send(general, file);
    await until(() => olga.account.history.get(shared));
    const after = recorded();

    const bobs = await keysOf(bob, id, link);
    expect(beyondPreviews(openedBy(bobs, after.boxes))).toEqual([]);
    expect(after.traffic.toString("latin1")).not.toMatch(/secret/i);

    // The same search does open what he was meant to read, and all the rest for a member who stayed.
    const meant = openedBy(bobs, before.boxes).join();
    for (const part of ["before", "description"])
        expect(meant).toContain(`Marmot ${part}`);
    const anns = openedBy(await keysOf(ann, id, link), after.boxes).join();
    for (const part of ["name", "Ann", "post", "edit", "file"])
        expect(anns).toContain(`Secret ${part}`);
});

it("shows a removed member nothing, and takes nothing from them, when the server goes on serving them", async () => {
    const { olga, ann, bob, id, general } = scene;
    await post(ann, general, "Before", [bob]);
    bob.setOnline(false);
    let snapshot;
    lieTo(ann, {
        answers: {
            watch: (answer) => (answer.wrap ? (snapshot = answer) : answer),
        },
    });
    await removeFrom(olga, id, bob);
    await post(ann, general, "After");
    const { body } = await askAs(ann, id, "posts", { upTo: 2, after: 0 });
    expect(body).toHaveLength(2);

    const asked = lieTo(bob, {
        answers: { watch: () => snapshot, posts: () => body },
    });
    await bob.account.chats.send(general, "Still here");
    bob.setOnline(true);
    await until(() => detailOf(bob, id).notice);
    expect(detailOf(bob, id).notice).toContain("could not be checked");
    expect(stateOf(bob, id).epoch).toBe(0);
    expect(await bob.texts(general)).toEqual(["Before", "Still here"]);
    expect([...asked.values()].map(({ query }) => query)).not.toContain(
        "publish",
    );
});

it("never sends under the old key what the owner wrote after a removal that had to wait", async () => {
    const { olga, ann, bob, id, link, general } = scene;
    await namesIn(olga, id);
    olga.setOnline(false);
    await removeFrom(olga, id, bob);
    const message = await olga.account.chats.send(general, "Now that he's out");
    const recorded = wiretap(olga);
    olga.setOnline(true);
    await until(() => ann.account.history.get(message));

    const { boxes } = recorded();
    expect(
        beyondPreviews(openedBy(await keysOf(bob, id, link), boxes)),
    ).toEqual([]);
    expect(openedBy(await keysOf(ann, id, link), boxes).join()).toContain(
        "Now that he's out",
    );
});
