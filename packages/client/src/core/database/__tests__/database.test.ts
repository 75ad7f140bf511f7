import { afterEach, beforeEach, expect, test } from "vitest";
import { z } from "zod";

import { NO_CHAIN, Phone, TEST_TIME } from "@ecmw/testkit";

import { defineCollection, definedCollections } from "../index.ts";

const schema = z.object({ id: z.string(), rank: z.int(), shelf: z.string() });
const books = defineCollection({
    key: ({ id }) => id,
    name: "books",
    position: ({ rank }) => rank,
    schema,
    scope: ({ shelf }) => shelf,
});
const book = (id, rank = 0, shelf = "a") => ({ id, rank, shelf });

let phone;
beforeEach(async () => {
    phone = new Phone(
        { network: NO_CHAIN, serverUrl: "http://127.0.0.1" },
        { timing: TEST_TIME },
    );
    phone.link.setOnline(false);
    await phone.client.open();
    await phone.setUp();
});
afterEach(() => phone.close());

test("transactions that share a commit see each other, and one that throws leaves no trace", async () => {
    const { db } = phone.account;
    const heard = [];
    db.watch(books, (changes) => heard.push(changes.map(({ key }) => key)));
    const results = await Promise.allSettled([
        db.transact((tx) => tx.put(books, book("first"))),
        db.transact((tx) => {
            tx.delete(books, "first");
            tx.afterCommit(() => heard.push("never"));
            tx.put(books, { id: "malformed" });
        }),
        db.transact(async (tx) =>
            tx.put(
                books,
                book(`after ${(await tx.get(books, "first")).id}`, 1),
            ),
        ),
    ]);
    expect(results.map(({ status }) => status)).toEqual([
        "fulfilled",
        "rejected",
        "fulfilled",
    ]);
    expect(heard).toEqual([["first", "after first"]]);
    await phone.restart();
    expect(await phone.account.db.list(books, { scope: "a" })).toEqual([
        book("first"),
        book("after first", 1),
    ]);
});

test("pages cover a scope once, although records share a position", async () => {
    const { db } = phone.account;
    const all = Array.from({ length: 30 }, (_, index) =>
        book(`${index}`, Math.floor(index / 7)),
    );
    await db.transact((tx) =>
        [...all, book("elsewhere", 2, "b")].forEach((item) =>
            tx.put(books, item),
        ),
    );
    const listed = [];
    for (let page, last; page?.length !== 0; last = page.at(-1)) {
        page = await db.list(books, {
            from: last && { key: last.id, position: last.rank },
            limit: 4,
            order: "desc",
            scope: "a",
        });
        listed.push(...page);
    }
    expect(listed.map(({ rank }) => rank)).toEqual(
        all.map(({ rank }) => rank).toReversed(),
    );
    expect(new Set(listed.map(({ id }) => id)).size).toBe(30);
});

test("a record from an earlier version is migrated as it is read", async () => {
    const second = defineCollection({
        key: ({ id }) => id,
        migrations: [({ id, text }) => ({ id, lines: text.split("\n") })],
        name: "notes",
        schema: z.object({ id: z.string(), lines: z.array(z.string()) }),
    });
    const first = {
        ...second,
        migrations: [],
        schema: z.object({ id: z.string(), text: z.string() }),
    };
    await phone.account.db.transact((tx) =>
        tx.put(first, { id: "1", text: "a\nb" }),
    );
    await phone.restart();
    expect(await phone.account.db.get(second, "1")).toEqual({
        id: "1",
        lines: ["a", "b"],
    });
});

test("a second collection of one name is refused, and the first stays", () => {
    expect(() =>
        defineCollection({ key: ({ id }) => id, name: "books", schema }),
    ).toThrow('"books" is registered twice.');
    expect(definedCollections()).toContain(books);
});

test("a row copied over another does not open", async () => {
    await phone.account.db.transact((tx) =>
        ["1", "2"].forEach((id) => tx.put(books, book(id))),
    );
    phone.sqlite.exec(
        "update records set value = (select min(value) from records where collection = 'books') where collection = 'books'",
    );
    await expect(phone.account.db.getMany(books, ["1", "2"])).rejects.toThrow(
        "damaged",
    );
});

test("5,000 long messages are all there after a restart, and none is stored in the clear", async () => {
    const peer =
        "0x0479be667ef9dcbbac55a06295ce870b07029bfcdb2dce28d959f2815b16f81798483ada7726a3c4655da4fbfc0e1108a8fd17b448a68554199c47d08ffb10d4b8";
    const texts = Array.from({ length: 5000 }, (_, index) =>
        `${index} `.padEnd(1000, "readable"),
    );
    await phone.account.contacts.add(peer, { shareAddress: false });
    await Promise.all(
        texts.map((text) => phone.account.chats.send(peer, text)),
    );
    await phone.restart();
    expect(await phone.texts(peer)).toEqual(texts);
    const { database } = phone.copyFiles();
    expect(
        [
            "readable",
            peer.slice(4, 40),
            phone.account.self.address.slice(2),
        ].filter((secret) => database.includes(secret)),
    ).toEqual([]);
});
