import { unlessRefused } from "@ecmw/testkit/fuzz";

import {
    reactionKind,
    RETRACTED_KIND,
    sharesRetry,
} from "../../../conversations/index.ts";
import { reactionOf } from "./device.ts";
import { Register } from "./model.ts";

/** A timer below this runs out during every simulation, and one above it during none. */
const LONG_TIMER = 300 * 86_400;

export const pick = (items, number) => items[number % items.length];

/** One of the last few messages that the model knows of. */
async function pickMessage({ device, model, number, peer }, isWanted) {
    const all = (await device.messagesWith(peer)).filter(
        (message) =>
            model.acts.get(message.id)?.from.key === message.senderKey &&
            message.kind !== RETRACTED_KIND &&
            isWanted(message),
    );
    return pick(all.slice(-4), number);
}

async function write({ device, label, peer }, send) {
    const lifetime = device.timerWith(peer);
    const act = await device.act(peer, label, send);
    act.disappears = lifetime > 0 && lifetime < LONG_TIMER;
    act.text = new Register(label);
    act.deletions = [];
    // Deletions of its conversation on a device that did not have it.
    act.unseenBy = [];
    act.retractions = [];
    return act;
}

export const sendText = (on) =>
    write(on, () => on.device.account.chats.send(on.peer.key, on.label));

/** Presses every Retry that the device shows. */
export async function retryAll(model, device) {
    const { chats } = device.account;
    const failed = device.undelivered.filter(({ state }) => state === "failed");
    for (const record of failed) {
        const { conversationId, id, shownOn } = record;
        const act = model.acts.get(id);
        for (const recipient of act.to.devices) act.audience.add(recipient);
        const [messageId, senderKey] = shownOn?.split(" ") ?? [];
        await unlessRefused(["InputError"], () =>
            sharesRetry(record)
                ? chats.retryAll(conversationId)
                : chats.retry({ conversationId, id: messageId, senderKey }),
        );
    }
}

/** What a person does in a chat. Each has a weight. */
export const CHAT_MOVES = {
    send: [16, sendText],
    sendFile: [
        2,
        (on) =>
            write(on, () =>
                on.device.account.files.send(on.peer.key, {
                    bytes: new TextEncoder().encode(on.label),
                    name: on.label,
                }),
            ),
    ],
    edit: [
        6,
        async (on) => {
            const { device, label, model, peer } = on;
            const message = await pickMessage(
                on,
                ({ kind, senderKey }) =>
                    kind === "text" && senderKey !== peer.key,
            );
            if (!message) return;
            const act = await device.act(peer, label, () =>
                device.account.edits.save(message, label),
            );
            act.target = model.acts.get(message.id);
            act.target.text.write(label, message.body, act);
            const { body } = await device.account.history.get(message);
            model.expect(body === label, `${label} changed nothing`);
        },
    ],
    retract: [
        2,
        async (on) => {
            const { device, label, model, peer } = on;
            const message = await pickMessage(
                on,
                ({ senderKey }) => senderKey !== peer.key,
            );
            if (!message) return;
            const act = await device.act(peer, label, () =>
                device.account.retractions.deleteForEveryone(message),
            );
            act.target = model.acts.get(message.id);
            act.target.retractions.push(act);
        },
    ],
    react: [
        5,
        async (on) => {
            const { device, index, label, model, number, peer } = on;
            const { account, person } = device;
            const message = await pickMessage(on, () => true);
            if (!message) return;
            const emoji =
                number % 5 ? String.fromCodePoint(0x1f400 + index) : null;
            const act = await device.act(peer, label, () =>
                account.annotations.set(message, reactionKind, { emoji }),
            );
            act.target = model.acts.get(message.id);
            model
                .reactionOn(message, person)
                .write(emoji, reactionOf(message, person), act);
            const shown = reactionOf(
                await account.history.get(message),
                person,
            );
            model.expect(shown === emoji, `${label} changed nothing`);
        },
    ],
    setTimer: [
        3,
        async ({ device, index, label, model, number, peer }) => {
            const seconds = pick([0, 300 + index, LONG_TIMER + index], number);
            const shown = device.timerWith(peer);
            const act = await device.act(peer, label, () =>
                device.account.timers.set(peer.key, seconds),
            );
            model.timerOf(device.person, peer).write(seconds, shown, act);
            model.expect(
                device.timerWith(peer) === seconds,
                `${label} changed nothing`,
            );
        },
    ],
    rename: [
        2,
        ({ device, label, model }) => {
            const { account, person } = device;
            model
                .nameOf(person)
                .write(label, account.settings.values.displayName, {
                    label,
                    source: device,
                });
            return account.settings.update({ displayName: label });
        },
    ],
    deleteConversation: [
        2,
        async ({ device, label, model, peer }) => {
            const shown = await device.messagesWith(peer);
            const deletion = await device.deleteConversation(peer, label);
            for (const act of model.actsBetween(device.person, peer))
                if (
                    shown.some(
                        ({ id, senderKey }) =>
                            id === act.id && senderKey === act.from.key,
                    )
                )
                    act.deletions.push(deletion);
                else if (!act.holders.has(device)) act.unseenBy?.push(deletion);
        },
    ],
    retry: [3, ({ device, model }) => retryAll(model, device)],
};
