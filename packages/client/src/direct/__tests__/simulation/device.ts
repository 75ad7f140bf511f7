import { PASSCODE, whileTimePasses } from "@ecmw/testkit";

import {
    reactionKind,
    SYSTEM_SENDER,
    timers,
    undelivered,
} from "../../../conversations/index.ts";
import { outboxItems } from "../../outboxItem.ts";
import { Act } from "./model.ts";

export function reactionOf(message, { key }) {
    const own = reactionKind.on(message).find((one) => one.senderKey === key);
    return own?.emoji ?? null;
}

/** A phone, with taps that tell the model what the server acknowledged to it and what it saved. */
export class Device {
    isGone = false;
    isOnline = true;
    /** By content id, as last seen while it was unlocked. */
    states = new Map();
    /** By chat key, until the other devices are told. */
    #deletions = new Map();
    #envelopes = new Map();
    #model;
    #sent = [];

    constructor(model, person, phone) {
        this.#model = model;
        this.id = phone.account.self.device.id;
        this.name = `${person.name}${person.everyDevice.length + 1}`;
        this.person = person;
        this.phone = phone;
        person.devices.push(this);
        person.everyDevice.push(this);
        phone.link.incoming = (frame) => {
            const sent = frame.type === "ack" && this.#envelopes.get(frame.id);
            if (sent) model.acts.get(sent.id)?.storedFor.add(sent.deviceId);
            return [frame];
        };
        this.#tap();
        // What still waits for the server is for whichever devices it then finds.
        for (const act of model.acts.values())
            if (
                act.from.devices.some(
                    (own) => own.states.get(act.id) === "queued",
                )
            )
                act.audience.add(this);
    }

    get account() {
        return this.phone.account;
    }

    get isUnlocked() {
        return this.phone.client.account !== null;
    }

    get undelivered() {
        return this.account.db.all(undelivered);
    }

    /** Runs something that sends one content, and enters that in the model. */
    async act(to, label, work) {
        this.#sent = [];
        const content = (await work()) ?? this.#sent[0];
        const act = new Act(this, to, content, label);
        this.#model.acts.set(act.id, act);
        return act;
    }

    blocks({ key }) {
        return this.account.contacts.relation(key) === "blocked";
    }

    async deleteConversation(peer, label) {
        const deletion =
            this.#deletions.get(peer.key) ??
            new Act(this, this.person, { kind: "clear" }, label);
        this.#deletions.set(peer.key, deletion);
        await this.account.conversationDeleter.delete(peer.key);
        return deletion;
    }

    async messagesWith({ key }) {
        const all = await this.phone.messages(key);
        return all.filter(({ senderKey }) => senderKey !== SYSTEM_SENDER);
    }

    retire() {
        this.isGone = true;
        this.person.devices = this.person.devices.filter((one) => one !== this);
    }

    setOnline(isOnline) {
        this.isOnline = isOnline;
        this.phone.setOnline(isOnline);
    }

    timerWith({ key }) {
        return this.account.db.peek(timers, key)?.seconds ?? 0;
    }

    async unlock() {
        if (this.isUnlocked) return;
        const { client } = this.phone;
        await whileTimePasses(client.unlock(PASSCODE).then(() => this.#tap()));
    }

    #noteArrival({ id }) {
        const act = this.#model.acts.get(id);
        if (!act || act.holders.has(this)) return;
        act.holders.add(this);
        if (this.person === act.to && act.to !== act.from)
            this.#model.expect(
                act.audience.has(this),
                `${act.label} went to ${this.name} unasked`,
            );
    }

    #tap() {
        const { chats, db, messenger } = this.account;
        const noteEnvelopes = ({ id, parcels }) => {
            for (const { deviceId, envelope } of parcels ?? [])
                this.#envelopes.set(envelope?.id, { deviceId, id });
        };
        db.watch(outboxItems, (changes) => {
            for (const { after } of changes) if (after) noteEnvelopes(after);
        });
        const send = messenger.send.bind(messenger);
        messenger.send = (tx, to, content) => {
            if (to !== this.person.key && content.kind !== "profile")
                this.#sent.push(content);
            if (to === this.person.key && content.kind === "clear") {
                const { conversationId } = JSON.parse(content.data);
                this.#model.acts.set(
                    content.id,
                    this.#deletions.get(conversationId),
                );
                this.#deletions.delete(conversationId);
            }
            send(tx, to, content);
        };
        const receive = chats.receive.bind(chats);
        chats.receive = async (tx, arrival, options) => {
            const { content, senderKey } = arrival;
            const isTaken = await receive(tx, arrival, options);
            if (
                isTaken &&
                this.#model.acts.get(content.id)?.from.key === senderKey
            )
                tx.afterCommit(() => this.#noteArrival(content));
            return isTaken;
        };
    }
}
