import { encode } from "@ecmw/wire";

import {
    messageKey,
    messages,
    RETRACTED_KIND,
} from "../../../conversations/index.ts";
import { blockedMail } from "../../blockRecords.ts";
import { peerSessions } from "../../sessions.ts";
import { reactionOf } from "./device.ts";
import { OLD_PROMISE } from "./hostileMoves.ts";

/** As docs/protocol.md gives them. */
const BUDGET = { heldBytes: 2 * 128 * 1024, placeholders: 200, sessions: 5 };

/** What the device shows in a chat, each with the model's entry. Forgeries have none, and are left out. */
export async function shownWith(model, device, peer) {
    return (await device.messagesWith(peer)).flatMap((message) => {
        const act = model.acts.get(message.id);
        return act?.from.key === message.senderKey ? [{ act, message }] : [];
    });
}

function checkState(model, device, act, state) {
    const claim = `${device.name} shows ${act.label} as ${state}`;
    if (state === "delivered")
        model.expect(act.hasArrived, `${claim}, but no device got it`);
    if (state === "sent")
        model.expect(act.hasLeft, `${claim}, but the server never took it`);
}

/** The changes of this person's whose effect shows on a message. */
function changesShownOn(model, person, { act, message }) {
    if (message.kind === RETRACTED_KIND) return [act.retractions];
    const showing = ({ writes }, shown) =>
        writes
            .filter(({ value }) => shown && value === shown)
            .map((write) => write.act);
    return [
        showing(act.text, message.body),
        showing(model.reactionOn(act, person), reactionOf(message, person)),
    ];
}

/** Run after every step: no unlocked device says what is not so. */
export async function checkBubbles(model) {
    for (const device of model.honestDevices.filter((one) => one.isUnlocked)) {
        const { person, undelivered } = device;
        device.states = new Map(
            undelivered.map(({ id, state }) => [id, state]),
        );
        for (const { id, state } of undelivered)
            checkState(model, device, model.acts.get(id), state);
        for (const peer of person.contacts)
            model.expect(
                device.account.contacts.get(peer.key)?.accepted,
                `${device.name} lost the contact ${peer.name}`,
            );
        for (const peer of person.contacts)
            for (const shown of await shownWith(model, device, peer)) {
                const { act, message } = shown;
                if (act.from === person && message.kind !== RETRACTED_KIND) {
                    checkState(model, device, act, message.state);
                    model.expect(
                        message.state ===
                            (device.states.get(act.id) ?? "delivered"),
                        `${device.name} has two states for ${act.label}`,
                    );
                }
                const isWaiting = undelivered.some(
                    ({ change, shownOn }) =>
                        change && shownOn === messageKey(message),
                );
                for (const changes of changesShownOn(model, person, shown))
                    if (!isWaiting && changes[0]?.from === person)
                        model.expect(
                            changes.some(({ hasArrived }) => hasArrived),
                            `${device.name} shows ${changes[0].label} as done, but no device got it`,
                        );
            }
    }
}

/** With `mayFail`, what has failed may stay. Otherwise only what a block dropped may, and a file that the device lacks. */
export function checkNothingWaits(model, { mayFail }) {
    for (const device of model.honestDevices)
        for (const { failure, id, state } of device.undelivered) {
            const act = model.acts.get(id);
            model.expect(
                mayFail
                    ? state === "failed"
                    : (act.text && act.mayBeBlocked) ||
                          (act.kind === "file" && device !== act.source),
                `${device.name} still shows ${act.label} as ${state} (${failure})`,
            );
        }
}

export async function checkHostile(
    model,
    { hasWaitedMonth, hostile, promise, victim },
) {
    // One for a message that the model knows holds the victim's own change.
    const isTheirPlaceholder = ({ awaited, conversationId, id, senderKey }) =>
        awaited &&
        conversationId === hostile.key &&
        model.acts.get(id)?.from.key !== senderKey;
    for (const device of victim.devices.filter((one) => one.isUnlocked)) {
        const { db, history } = device.account;
        const erased = await db.list(messages, { scope: "" });
        const used = {
            heldBytes: encode(await db.list(blockedMail)).length,
            placeholders:
                erased.filter(isTheirPlaceholder).length /
                (hasWaitedMonth ? 2 : 1),
            sessions: db
                .all(peerSessions)
                .filter(({ chatKey }) => chatKey === hostile.key)
                .flatMap(({ sessions }) => sessions).length,
        };
        for (const [name, most] of Object.entries(BUDGET))
            model.expect(
                used[name] <= most,
                `${device.name} keeps ${used[name]} ${name} for ${hostile.name}`,
            );
        const old = await history.get({
            conversationId: hostile.key,
            id: promise,
            senderKey: hostile.key,
        });
        model.expect(
            !old || old.deleted || old.body === OLD_PROMISE,
            `${device.name} let an old message be rewritten`,
        );
    }
}
