import { describe, expect, test } from "vitest";
import { z } from "zod";

import { until } from "@ecmw/testkit";
import { channelOf } from "@ecmw/testkit/communities";

import {
    attachmentOf,
    defineAnnotation,
    defineKind,
    fileParts,
} from "../index.ts";
import { twoFriends } from "./support.ts";

// Each of these is all that the client needs for a new kind.
const poll = defineKind(
    "test-poll",
    z.object({ options: z.array(z.string()) }),
);
const vote = defineAnnotation({
    name: "test-vote",
    field: "votes",
    schema: z.object({ option: z.int().min(0) }),
});
const pin = defineAnnotation({
    name: "test-pin",
    field: "pins",
    schema: z.object({ pinned: z.boolean() }),
});
const voiceNote = defineKind("test-voice", z.object({ seconds: z.number() }));

const scene = twoFriends();

/** Each returns the conversation's id on Ann's phone and on Bob's. */
const PLACES = {
    "a direct chat": ({ ann, bob }) => [bob.chatKey, ann.chatKey],
    async "a channel"({ ann, bob }) {
        const { id } = await ann.account.communities.create({ name: "Hikers" });
        const { link } = await ann.account.communities.createInvite(id);
        await bob.account.communities.join(link);
        const general = await channelOf(bob, id);
        return [general, general];
    },
};

describe.each(Object.entries(PLACES))("in %s", (_, open) => {
    async function send(sendTo) {
        const [here, there] = await open(scene);
        for (const { account } of [scene.ann, scene.bob]) {
            account.annotations.register(vote);
            account.annotations.register(pin);
        }
        const sent = await sendTo(here);
        const ref = { ...sent, conversationId: there };
        return {
            received: await until(() => scene.bob.account.history.get(ref)),
            sent,
        };
    }

    test("a poll takes each person's latest vote and a pin, and loses both when deleted", async () => {
        const { ann, bob } = scene;
        const options = ["Hut", "Tent"];
        const { received, sent } = await send((id) =>
            ann.account.chats.send(id, {
                ...poll.write({ options }),
                body: "Where do we sleep?",
            }),
        );
        expect(poll.read(received)).toEqual({ options });

        await bob.account.annotations.set(received, vote, { option: 0 });
        await bob.account.annotations.set(received, vote, { option: 1 });
        await ann.account.annotations.set(sent, vote, { option: 0 });
        await ann.account.annotations.set(sent, pin, { pinned: true });
        for (const [phone, ref] of [
            [ann, sent],
            [bob, received],
        ]) {
            await until(async () => {
                const message = await phone.account.history.get(ref);
                return (
                    pin.on(message).length === 1 &&
                    vote.on(message).some(({ option }) => option === 1)
                );
            });
        }

        await bob.restart();
        const stored = await bob.account.history.get(received);
        expect(
            Object.fromEntries(
                vote
                    .on(stored)
                    .map(({ option, senderKey }) => [senderKey, option]),
            ),
        ).toEqual({ [ann.chatKey]: 0, [bob.chatKey]: 1 });
        expect(pin.on(stored)).toMatchObject([
            { pinned: true, senderKey: ann.chatKey },
        ]);

        await ann.account.retractions.deleteForEveryone(sent);
        const deleted = await ann.account.history.get(sent);
        expect([vote.on(deleted), pin.on(deleted)]).toEqual([[], []]);
    });

    test("a voice note carries its sound as an attachment, which goes with the message", async () => {
        const { ann, bob } = scene;
        const bytes = Uint8Array.of(1, 2, 3, 4);
        const { received } = await send((id) =>
            ann.account.files.send(
                id,
                { bytes, name: "note.m4a" },
                { ...voiceNote.write({ seconds: 2.5 }), body: "Voice note" },
            ),
        );
        expect(voiceNote.read(received)).toEqual({ seconds: 2.5 });
        expect(attachmentOf(received)).toMatchObject({
            name: "note.m4a",
            size: 4,
        });
        expect(await bob.account.files.read(received)).toEqual(bytes);
        expect(await bob.account.db.list(fileParts)).toHaveLength(1);

        await bob.account.chats.deleteLocally(received);
        expect(await bob.account.db.list(fileParts)).toEqual([]);
    });
});

test("a second kind, handler, driver or annotation field of one name is refused", () => {
    const { annotations, chats } = scene.ann.account;
    const schema = z.object({});
    expect(() => defineKind("edit", schema)).toThrow(
        '"edit" is registered twice.',
    );
    annotations.register(vote);
    expect(() => annotations.register(vote)).toThrow(
        '"test-vote" is registered twice.',
    );
    expect(() => chats.registerDriver("direct", {})).toThrow(
        '"direct" is registered twice.',
    );
    expect(() =>
        defineAnnotation({ name: "test-like", field: "reactions", schema }),
    ).toThrow('"reactions" is registered twice.');
    expect(() =>
        defineAnnotation({ name: "test-body", field: "body", schema }),
    ).toThrow('A message has a field "body" of its own.');
});
