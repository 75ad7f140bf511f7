import * as fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { z } from "zod";

import { toHex } from "@ecmw/crypto";
import { startSession } from "@ecmw/crypto/session";
import { randomUuid, until, World } from "@ecmw/testkit";
import { signList } from "@ecmw/testkit/bare";
import {
    fitting,
    fuzz,
    leavesOf,
    mutatedBytes,
    mutatedPack,
    mutatedValue,
    unlessRefused,
} from "@ecmw/testkit/fuzz";
import { decode, encode } from "@ecmw/wire";
import { claimPrekeys, deviceStatusFrame } from "@ecmw/wire/identity";
import {
    ackFrame,
    deliverFrame,
    MAX_CONTENT_BYTES,
    messageFrame,
    refuseFrame,
} from "@ecmw/wire/relay";
import { syncFrame } from "@ecmw/wire/sync";

import { attachmentOf, reactionKind } from "../conversations/index.ts";
import { Outbox } from "../direct/outbox.ts";
import { outboxItems } from "../direct/outboxItem.ts";
import walletFormats from "../wallet/__tests__/formats.v1.json" with { type: "json" };
import { checkPayment } from "../wallet/index.ts";

let ann, bob, world;
beforeEach(async () => {
    world = await World.start();
    [ann, bob] = [await world.newPerson(), await world.newPerson()];
});
// It throws if any background work failed.
afterEach(() => world.close());

async function expectToArrive(from, to) {
    const message = await from.account.chats.send(to.chatKey, randomUuid());
    const arrived = await until(() =>
        to.account.history.get({ ...message, conversationId: from.chatKey }),
    );
    expect(arrived.body).toBe(message.body);
    expect(to.faults.splice(0)).toEqual([]);
}

/** Whatever was saved must also open again. */
async function expectUnharmed(phone, friend) {
    await phone.restart();
    await expectToArrive(friend, phone);
    await expectToArrive(phone, friend);
    for (const message of await phone.messages(friend)) {
        attachmentOf(message);
        checkPayment(message, []);
    }
}

const asJson = (value) =>
    JSON.stringify(value, (_, part) => (typeof part === "bigint" ? 0 : part));

test("nothing that a contact seals in an envelope blocks the message behind it", async () => {
    using add = vi.spyOn(Outbox.prototype, "add");
    const { annotations, chats, db, edits, files, retractions, timers } =
        ann.account;
    await world.befriend(ann, bob);
    const first = await chats.send(bob.chatKey, "Hello");
    await files.send(
        bob.chatKey,
        { bytes: new Uint8Array(10), name: "a.txt" },
        { replyTo: { id: first.id, senderKey: ann.chatKey } },
    );
    await annotations.set(first, reactionKind, { emoji: "👍" });
    await edits.save(first, "Hullo");
    await world.settle();
    await retractions.deleteForEveryone(first);
    for (const [kind, data] of Object.entries(walletFormats.messages))
        await chats.send(bob.chatKey, { body: kind, data, kind });
    await timers.set(bob.chatKey, 86_400);
    await chats.send(bob.chatKey, "For a day");
    await world.settle();

    const [outbox] = add.mock.contexts;
    const real = add.mock.calls.map(([, , , payload]) => payload);
    const probe = { type: "probe", id: "0".repeat(32) };
    // A content's id is spent once it is seen.
    const unseen = fc
        .tuple(fc.constantFrom(...real, probe), fc.uuid({ version: 4 }))
        .map(([payload, id]) =>
            payload.content
                ? { ...payload, content: { ...payload.content, id } }
                : payload,
        );
    const withOtherFields = unseen
        .filter(({ content }) => content?.data)
        .chain(({ content }) =>
            mutatedValue(fc.constant(JSON.parse(content.data))).map((data) => ({
                type: "content",
                content: { ...content, data: asJson(data) },
            })),
        );
    const payloads = fc
        .oneof(mutatedValue(unseen), withOtherFields)
        .filter(
            (payload) => payload && encode(payload).length <= MAX_CONTENT_BYTES,
        );
    await fuzz(
        40,
        fc.array(payloads, { maxLength: 20, minLength: 20 }),
        async (batch) => {
            await db.transact((tx) => {
                for (const payload of batch)
                    outbox.add(
                        tx,
                        bob.chatKey,
                        randomUuid(),
                        payload,
                        "plumbing",
                    );
                // An honest app would send them again, since most earn no receipt.
                for (const item of tx.all(outboxItems))
                    if (item.role === "plumbing")
                        tx.put(outboxItems, { ...item, kind: "receipt" });
            });
            await expectToArrive(ann, bob);
        },
    );
    await expectUnharmed(bob, ann);
});

test("no handshake blocks the message behind it", async () => {
    await world.befriend(ann, bob);
    const { account, primitives } = await world.newPerson();
    const { directory, anonymous, self } = account;
    const { chat, device } = bob.account.self;
    const { bundle } = await anonymous.call(claimPrekeys, {
        body: { deviceId: device.id, pass: null },
        params: { account: toHex(directory.hashOf(bob.chatKey)) },
    });
    const own = { chatKey: self.chat.publicKey, deviceId: self.device.id };
    const seal = (introduction) =>
        startSession(
            primitives,
            {
                ...own,
                exchangeKey: self.device.exchange.publicKey,
                exchangeSecret: self.device.exchange.secret,
            },
            {
                ...bob.account.directory.get(bob.chatKey).devices[0],
                chatKey: chat.publicKey,
                deviceId: device.id,
            },
            { ...bundle, oneTime: null },
            introduction,
        ).envelope;
    const introduction = {
        ...own,
        list: directory.get(self.chatKey).signed,
        broken: [],
    };
    const whole = seal(encode(introduction));
    const handshakes = fc.oneof(
        mutatedPack(fc.constant(introduction)).map(seal),
        mutatedPack(
            fc.constant(decode(z.unknown(), introduction.list.body)),
        ).map((body) =>
            seal(encode({ ...introduction, list: signList(self.chat, body) })),
        ),
        mutatedBytes(fc.constant(whole.ciphertext)).map((ciphertext) => ({
            ...whole,
            ciphertext,
        })),
    );
    await fuzz(
        15,
        fc.array(handshakes, { maxLength: 10, minLength: 10 }),
        async (batch) => {
            for (const envelope of batch)
                bob.link.inject({
                    ...envelope,
                    type: "message",
                    id: toHex(primitives.randomBytes(8)),
                    handshake: true,
                });
            await expectToArrive(ann, bob);
        },
    );
    await expectUnharmed(bob, ann);
});

test("no frame from the server blocks the message behind it", async () => {
    const real = [];
    bob.link.incoming = (frame) => {
        real.push(frame);
        return [frame];
    };
    await world.befriend(ann, bob);
    await world.settle();
    bob.link.incoming = null;
    const schemas = [
        ackFrame,
        deliverFrame,
        messageFrame,
        refuseFrame,
        deviceStatusFrame,
        syncFrame,
    ];
    const frames = fc.oneof(
        {
            arbitrary: mutatedValue(fc.constantFrom(...real)),
            weight: schemas.length,
        },
        ...schemas.map((schema) => fitting(schema, leavesOf(real))),
    );
    await fuzz(
        30,
        fc.array(frames, { maxLength: 10, minLength: 10 }),
        async (batch) => {
            for (const frame of batch) bob.link.inject(frame);
            await expectToArrive(ann, bob);
        },
    );
    await expectUnharmed(bob, ann);
});

test("a damaged reply is refused or ignored, and costs no record", async () => {
    await world.befriend(ann, bob);
    const { contacts, directory, privacy, sync } = bob.account;
    let seed = 0;
    bob.link.intercept = async (request, forward) => {
        const reply = await forward(request);
        const honest = fc.constant(decode(z.unknown(), reply.body));
        const [body] = await fc.sample(mutatedPack(honest), {
            numRuns: 1,
            seed: seed++,
        });
        return { ...reply, body };
    };
    const calls = [
        () => sync.now(),
        () => directory.fetch(ann.chatKey),
        () => privacy.serverTables(),
    ];
    await fuzz(
        200,
        fc.tuple(fc.constantFrom(...calls), fc.nat()),
        ([call, next]) => {
            seed = next;
            return unlessRefused(["Refusal"], call);
        },
    );
    bob.link.intercept = null;
    expect(contacts.relation(ann.chatKey)).toBe("accepted");
    await expectUnharmed(bob, ann);
});
