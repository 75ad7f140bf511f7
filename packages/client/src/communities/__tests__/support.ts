import { afterEach, beforeEach, expect } from "vitest";

import {
    memberKeys,
    postHash,
    recordHash,
    statements,
} from "@ecmw/crypto/communities";
import { randomUuid, until, untilPasses, World } from "@ecmw/testkit";
import { allMembers, gather } from "@ecmw/testkit/communities";
import { encode } from "@ecmw/wire";
import { askFrame } from "@ecmw/wire/communities";

import { signRecord } from "../formats/controlRecord.ts";
import { sealPost } from "../formats/post.ts";
import { postLogProgress } from "../posts/records.ts";
import { postRulesOf } from "../state/communityState.ts";
import { splitConversationId } from "../state/conversationIds.ts";
import { communityStates, memberships } from "../state/records.ts";

const scene = {};

/** A real server, and Olga's community with Ann and Bob in it. */
export function hikers(serverOptions = () => ({})) {
    beforeEach(async () => {
        const world = await World.start(await serverOptions());
        const [olga, ann, bob] = await Promise.all(
            ["Olga", "Ann", "Bob"].map((name) => world.newPerson({ name })),
        );
        Object.assign(scene, { world, olga, ann, bob });
        Object.assign(scene, await gather(olga, [ann, bob]));
    });
    afterEach(() => scene.world.close());
    return scene;
}

export function eventually(read, expected) {
    return untilPasses(async () => expect(await read()).toEqual(expected));
}

export const detailOf = (phone, id) => phone.account.communities.detail(id);
export const stateOf = (phone, id) =>
    phone.account.db.peek(communityStates, id);

export async function namesIn(phone, id) {
    return (await allMembers(phone, id)).map(({ name }) => name).sort();
}

/** What a changed app on this phone could sign with. */
export function credentialsOf(
    phone,
    id,
    salt = phone.account.db.peek(memberships, id)?.salt ?? id,
) {
    const { primitives } = phone;
    const { self } = phone.account;
    return {
        id,
        keys: memberKeys(primitives, self.accountSecret, salt),
        primitives,
        self,
    };
}

export function refusal(status, code, message) {
    return { body: encode({ code, message }), serverTime: 0, status };
}

/** Stands in for a server that lies on the socket. `answers` rewrites an answer by its query, and `frames` the rest. */
export function lieTo(phone, { answers = {}, frames = (frame) => [frame] }) {
    const asked = new Map();
    phone.link.outgoing = (frame) => {
        if (frame.type === "community.ask") asked.set(frame.id, frame);
        return [frame];
    };
    phone.link.incoming = (frame) => {
        if (frame.type !== "community.answer") return frames(frame);
        const ask = asked.get(frame.id);
        const rewrite = !frame.refusal && answers[ask?.query];
        return [
            rewrite
                ? {
                      ...frame,
                      body: rewrite(frame.body, ask.body),
                  }
                : frame,
        ];
    };
    return asked;
}

export async function reconnect(phone) {
    phone.setOnline(false);
    phone.setOnline(true);
    await phone.online();
}

export const postLogProgressOf = (phone, id) =>
    phone.account.db.peek(postLogProgress, id);

export function contentOf(body, fields = {}) {
    const now = scene.world.now();
    const place = { id: randomUuid(), clock: now, sentAt: now };
    return { ...place, kind: "text", body, data: null, ...fields };
}

/** A post as a changed app on this phone could seal it, whatever the rules say. */
export function craftPost(phone, conversationId, content, changedRules = {}) {
    const { channel, community } = splitConversationId(conversationId);
    return sealPost(
        credentialsOf(phone, community),
        { ...postRulesOf(stateOf(phone, community)), ...changedRules },
        {
            channel,
            content: typeof content === "string" ? contentOf(content) : content,
        },
        0,
    );
}

/** The next control record, signed with this phone's key, whether or not it is the owner's. */
export function craftRecord(phone, id, action, privatePart = {}) {
    const state = stateOf(phone, id);
    const { epoch, head } = state;
    return signRecord(
        credentialsOf(phone, id),
        postRulesOf(state).epochKey,
        {
            seq: head.seq + 1,
            previous: head.hash,
            epoch: epoch + Number(action.type === "rotate"),
            lastPost: postLogProgressOf(phone, id).newest,
            action,
        },
        { signedAt: phone.clock.now(), ...privatePart },
    );
}

/** Numbers and chains posts as the server does. */
export function logged({ primitives }, after, posts) {
    let { hash, seq } = after;
    return posts.map((post) => {
        const next = { ...post, seq: ++seq, previous: hash, erased: null };
        hash = postHash(primitives, next);
        return next;
    });
}

/** Hands the phone posts as a server that checks nothing would, and waits until it has judged them. */
export async function slipIn(phone, id, ...sealed) {
    await allMembers(phone, id);
    const { newest } = await until(() => postLogProgressOf(phone, id));
    const posts = logged(phone, newest, sealed);
    const head = stateOf(phone, id).head.seq;
    phone.link.inject({ type: "community.posted", community: id, head, posts });
    await until(
        () => postLogProgressOf(phone, id).newest.seq === posts.at(-1).seq,
    );
}

/** Asks the real server as a changed app could, and returns its answer. */
export async function askAs(phone, community, query, fields) {
    const id = 2 ** 30;
    const { promise, resolve } = Promise.withResolvers();
    phone.link.incoming = (frame) => {
        if (frame.id === id) resolve(frame);
        return [frame];
    };
    const body = { head: stateOf(phone, community)?.head.seq, ...fields };
    phone.account.anonymous.send(askFrame, { id, community, query, body });
    return promise.finally(() => (phone.link.incoming = null));
}

/** Waits until these phones have the owner's newest record. */
export async function untilSynced(owner, id, ...phones) {
    for (const phone of phones)
        await eventually(
            () => stateOf(phone, id)?.head,
            stateOf(owner, id).head,
        );
}

/** This member's `watch` query, from the first record on. */
export function watchOf(phone, id) {
    const { keys, primitives } = credentialsOf(phone, id);
    const { challenge, origin } = phone.account.anonymous;
    const { publicKey: key, secret } = keys.signing;
    const signature = statements.watch.sign(primitives, secret, id, challenge);
    return { key, origin, signature, since: 0 };
}

/** The real server's answer to that query. */
export async function snapshotOf(phone, id) {
    return (await askAs(phone, id, "watch", watchOf(phone, id))).body;
}

/** From now on the server shows this phone one more record than it has. */
export function serveRecord(phone, record) {
    const hash = recordHash(phone.primitives, record);
    const watch = (answer, { since }) => ({
        ...answer,
        head: { seq: answer.head.seq + 1, hash },
        records: since > answer.head.seq ? [] : [...answer.records, record],
    });
    lieTo(phone, { answers: { watch } });
    return reconnect(phone);
}

/** Scrolls to the top of a channel, as far as the server still has it. */
export async function scrollBack({ account }, conversationId) {
    const driver = account.chats.driverOf(conversationId);
    while (await driver.backfill(conversationId, { older: true }));
}
