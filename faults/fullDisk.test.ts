import { describe, expect, test } from "vitest";

import { until } from "@ecmw/testkit";
import { BareSocket, enrolBare, mailFor } from "@ecmw/testkit/bare";
import { SECOND } from "@ecmw/wire";
import { MAX_CIPHERTEXT_BYTES } from "@ecmw/wire/relay";
import { readSync, writeSync } from "@ecmw/wire/sync";

import { ENGINES, note, times } from "./support/run.ts";
import { Site } from "./support/site.ts";

const CAP_BYTES = 1024 * 1024;
const ENVELOPES = 100;

const stateOf = async (phone, message) =>
    (await phone.account.history.get(message)).state;

describe.runIf(process.platform === "linux")(
    "a server whose disk fills up",
    () => {
        test.each(ENGINES)(
            "on %s, acknowledges only what it has stored",
            async (engine) => {
                const site = await Site.start(engine);
                const [sender, reader] = await enrolBare(site.url, 2);
                const acknowledged = [];
                using writer = await BareSocket.anonymous(site.url);
                const offer = async () => {
                    const mail = mailFor(reader, MAX_CIPHERTEXT_BYTES);
                    const answer = await writer.ask(mail);
                    if (answer.type === "ack") acknowledged.push(mail.id);
                    else expect(answer.code).toBe("not_stored");
                };
                await offer();
                await site.capFiles(CAP_BYTES);
                for (let count = 1; count < ENVELOPES; count++) await offer();
                const body = {
                    replaces: null,
                    blob: new Uint8Array(2 * CAP_BYTES),
                };
                await expect(
                    sender.http.call(writeSync, { body }),
                ).rejects.toMatchObject({ status: 500 });
                const refused = ENVELOPES - acknowledged.length;
                note(`Full disk on ${engine}`, {
                    acknowledged: acknowledged.length,
                    refused,
                });
                expect(refused).toBeGreaterThan(0);

                await site.killServers();
                await site.postgres?.crash();
                await site.postgres?.resume();
                await site.startServers();
                using socket = await BareSocket.signIn(site.url, reader);
                const last = mailFor(reader, 1);
                await socket.send({ ...last, type: "copy" });
                const stored = await socket.take(
                    "message",
                    acknowledged.length + 1,
                );
                expect(stored.map(({ id }) => id)).toEqual([
                    ...acknowledged,
                    last.id,
                ]);
                expect(
                    await sender.http.call(readSync, { params: {} }),
                ).toEqual({ tag: null, blob: null });
            },
        );

        test("fails the message with the reason, and takes it once there is room, without a restart", async () => {
            const site = await Site.start("SQLite");
            const [ann, bob] = await site.newFriends();
            await site.capFiles(0);
            const message = await ann.account.chats.send(bob.chatKey, "Hello");
            await site.passTime(
                5 * SECOND,
                async () => (await stateOf(ann, message)) !== "queued",
            );
            expect(await ann.account.history.get(message)).toMatchObject({
                state: "failed",
                failure: "The server could not store it",
            });
            expect(await bob.texts(ann)).toEqual([]);
            expect(site.servers[0].output()).toContain("SQLITE_IOERR_WRITE");

            await site.capFiles("unlimited");
            await ann.account.chats.retry(message);
            await until(
                async () => (await stateOf(ann, message)) === "delivered",
            );
            expect(await bob.texts(ann)).toEqual(["Hello"]);
        });
    },
);

test("a phone whose disk is full says so, confirms only what it has saved, and catches up once there is room", async () => {
    const site = await Site.start("SQLite");
    const [ann, bob] = await site.newFriends();
    const pages = bob.sqlite.pragma("page_count", { simple: true });
    bob.sqlite.pragma(`max_page_count = ${pages}`);
    const long = (number) => `${number} ${"👍".repeat(3000)}`;

    bob.setOnline(false);
    const written = [];
    const fill = async () => {
        for (const text of times(100, (index) => long(`bob ${index}`))) {
            await bob.account.chats.send(ann.chatKey, text);
            written.push(text);
        }
    };
    await expect(fill()).rejects.toThrow("storage is full");
    expect(await bob.texts(ann)).toEqual(written);

    const sent = await Promise.all(
        times(30, (index) =>
            ann.account.chats.send(bob.chatKey, long(`ann ${index}`)),
        ),
    );
    await until(async () => (await stateOf(ann, sent.at(-1))) === "sent");
    bob.setOnline(true);
    await site.passTime(SECOND, () => bob.faults.length >= 5);
    const states = await Promise.all(sent.map((each) => stateOf(ann, each)));
    const saved = await bob.texts(ann);
    const unsaved = states.filter((_, at) => !saved.includes(sent[at].body));
    expect(new Set(unsaved)).toEqual(new Set(["sent"]));

    await bob.restart();
    bob.sqlite.pragma("max_page_count = 1000000");
    await site.passTime(SECOND, () => site.world.isSettled());
    const all = [...written, ...sent.map(({ body }) => body)].sort();
    expect((await bob.texts(ann)).sort()).toEqual(all);
    expect((await ann.texts(bob)).sort()).toEqual(all);
    const faults = bob.faults.splice(0).map(({ name }) => name);
    expect(new Set(faults)).toEqual(new Set(["StorageFullError"]));
});
