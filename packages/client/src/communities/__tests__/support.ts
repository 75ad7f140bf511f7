import { afterEach, beforeEach, expect, vi } from "vitest";

import { memberKeys } from "@ecmw/crypto/communities";
import { World } from "@ecmw/testkit";
import { allMembers, gather } from "@ecmw/testkit/communities";
import { encode } from "@ecmw/wire";

import { charters, seats } from "../records.ts";

/** A real server, and Olga's community with Ann and Bob in it. */
export function hikers(serverOptions = () => ({})) {
    const scene = {};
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
    return vi.waitFor(async () => expect(await read()).toEqual(expected), {
        interval: 5,
        timeout: 30_000,
    });
}

export const detailOf = (phone, id) => phone.account.communities.detail(id);
export const charterOf = (phone, id) => phone.account.db.peek(charters, id);

export async function namesIn(phone, id) {
    return (await allMembers(phone, id)).map(({ name }) => name).sort();
}

/** What a changed app on this phone could sign with. */
export function signerOf(
    phone,
    id,
    salt = phone.account.db.peek(seats, id)?.salt ?? id,
) {
    const { primitives, self } = phone.account;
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
        const rewrite = answers[ask?.query];
        return [
            rewrite
                ? {
                      ...frame,
                      body: rewrite(frame.body, ask.body),
                      refusal: null,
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
