import { randomUuid } from "@ecmw/testkit";

import { pick } from "./chatMoves.ts";

const control = (kind, data) => ({ kind, data: JSON.stringify(data) });

/** What an altered app sends. Each gets the id of something that its victim sent, the victim's key and a number. */
const FORGERIES = [
    () => [{ body: "Plain" }],
    (id) => [{ id, body: "Reused id" }],
    (id, _, number) => [
        { id, ...control("timer", { seconds: 30 * (number % 2) }) },
    ],
    (id) => [control("edit", { id, body: "Rewritten" })],
    (id) => [control("retract", { id })],
    (_, senderKey) =>
        Array.from({ length: 250 }, () =>
            control("react", {
                emoji: "👍",
                to: { id: randomUuid(), senderKey },
            }),
        ),
    (id, conversationId) => [
        control("clear", { conversationId, upTo: Number.MAX_SAFE_INTEGER }),
        control("delivered", { conversationId, ids: [id] }),
    ],
    () => [
        { kind: "edit", data: "{" },
        { kind: "unheard of", data: "x".repeat(20_000) },
        { kind: "retracted", body: "Junk", data: "[]" },
    ],
    () => [{ body: "Huge clock", clock: Number.MAX_SAFE_INTEGER }],
    () => [
        { clock: Number.MAX_SAFE_INTEGER, ...control("timer", { seconds: 0 }) },
    ],
];

function forge({ account, phone }, victim, contents) {
    const now = phone.clock.now();
    const blank = {
        body: null,
        clock: now,
        data: null,
        kind: "text",
        sentAt: now,
    };
    return account.db.transact((tx) => {
        for (const fields of contents)
            account.messenger.send(tx, victim.key, {
                ...blank,
                id: randomUuid(),
                ...fields,
            });
    });
}

export const OLD_PROMISE = "I will pay you 100";

/** A message of the hostile contact's, which they try to rewrite once it is old. */
export async function makePromise(hostile, victim) {
    const id = randomUuid();
    await forge(hostile.devices[0], victim, [{ id, body: OLD_PROMISE }]);
    return id;
}

export function breakPromise(hostile, victim, id) {
    const edit = control("edit", { id, body: "I will pay you 1" });
    return forge(hostile.devices[0], victim, [edit]);
}

export const HOSTILE_MOVES = {
    forge: [
        6,
        ({ index, model, number, run: { hostile, victim } }) => {
            const known = model.actsBetween(hostile, victim);
            const id = pick(known, index)?.id ?? randomUuid();
            const contents = pick(FORGERIES, number)(id, victim.key, index);
            return forge(hostile.devices[0], victim, contents);
        },
    ],
};
