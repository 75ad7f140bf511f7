import { expect, test } from "vitest";

import { randomUuid } from "@ecmw/testkit";

import { fold } from "../index.ts";
import { exchange, found, twoFriends } from "./support.ts";

const scene = twoFriends();

function store(phone, bodies, clockOf = (index) => index) {
    const { db, history } = phone.account;
    const stored = bodies.map((body, index) => ({
        id: randomUuid(),
        conversationId: scene.bob.chatKey,
        senderKey: scene.bob.chatKey,
        kind: "text",
        body,
        data: null,
        clock: clockOf(index),
        sentAt: index,
        state: "delivered",
        failure: null,
        deleted: false,
    }));
    return db.transact((tx) => {
        for (const message of stored) history.addNew(tx, message);
        return stored;
    });
}

const SPELLINGS = [
    ["Le CAFÉ est prêt", "cafe pret"],
    ["re\u0301sume\u0301", "RÉSUMÉ"],
    ["Große Straße", "GROSSE strasse"],
    ["FUẞ", "fuss"],
    ["İstanbul ırmak", "istanbul IRMAK"],
    ["ΟΔΌΣ", "οδοσ"],
    ["Łódź, Tromsø", "lodz tromso"],
    ["明日は東京へ", "東京"],
    ["I don’t\nknow", "  know   don't "],
    ["100% (a+b)*", "(a+b)*"],
];

test("case, accents and spacing do not matter", async () => {
    await store(
        scene.ann,
        SPELLINGS.map(([body]) => body),
    );
    for (const [body, query] of SPELLINGS)
        expect(await found(scene.ann, query)).toEqual([body]);
});

test("it spans many pages of the index, newest first, across a restart and a deletion", async () => {
    const { ann } = scene;
    const bodies = Array.from({ length: 3000 }, (_, index) =>
        index % 1000 === 0 ? `needle ${index}` : `hay ${"x".repeat(200)}`,
    );
    const stored = await store(ann, bodies);
    await ann.restart();
    expect(await found(ann, "needle")).toEqual([
        "needle 2000",
        "needle 1000",
        "needle 0",
    ]);
    await ann.account.chats.deleteLocally(stored[1000]);
    expect(await found(ann, "needle")).toEqual(["needle 2000", "needle 0"]);
    expect(await found(ann, "needle hay")).toEqual([]);
    expect(await found(ann, " ")).toEqual([]);
});

test("messages that share a clock are each found once", async () => {
    const bodies = ["tie a", "tie b", "tie c", "tie d", "other"];
    const stored = await store(scene.ann, bodies, () => 5);
    await scene.ann.account.chats.deleteLocally(stored[1]);
    expect((await found(scene.ann, "tie")).sort()).toEqual([
        "tie a",
        "tie c",
        "tie d",
    ]);
});

test("the database file shows no word of the index", async () => {
    const { ann, bob } = scene;
    await exchange(ann, bob, "marmalade");
    expect(await found(bob, "marmalade")).toEqual(["marmalade"]);
    expect(bob.copyFiles().database.includes("marmalade")).toBe(false);
});

test("folds text as release 0.1.0 did, since the index stores the result", () => {
    expect(fold("Grü\u200bße\u06dd a\u2800b\u3164c")).toBe(
        "grusse a\u2800b\u1160c",
    );
});
