import { DAY, mutex } from "@ecmw/wire";

import type { Contacts } from "../../contacts/index.ts";
import type {
    Annotations,
    Chats,
    History,
    Message,
    MessageRef,
} from "../../conversations/index.ts";
import type { Clock } from "../../core/platform.ts";

import { WalletError } from "../shared/errors.ts";
import {
    addressRequestKind,
    addressSharedKind,
    requestClosingKind,
} from "./kinds.ts";

/** A request that is older, or further up the chat, is made again. */
const RECENT = { age: DAY, messages: 50 };

interface Deps {
    annotations: Annotations;
    chats: Chats;
    clock: Clock;
    contacts: Contacts;
    history: History;
    ownKey: string;
}

/** Asks a contact for their wallet address, and answers when they ask. */
export class AddressRequests {
    readonly #deps: Deps;
    readonly #mutex = mutex();

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    async ask(contactKey: string): Promise<Message> {
        this.#requireContact(contactKey);
        return this.#deps.chats.send(contactKey, {
            ...addressRequestKind.write({}),
            body: "Asks for your wallet address",
        });
    }

    /** Returns a recent request from any of this person's devices, whatever came of it, and asks only if there is none. */
    askOnce(contactKey: string): Promise<Message> {
        const { clock, history, ownKey } = this.#deps;
        return this.#mutex(async () => {
            const latest = await history.page(contactKey, {
                limit: RECENT.messages,
            });
            const asked = latest.find(
                ({ kind, senderKey, sentAt }) =>
                    kind === addressRequestKind.name &&
                    senderKey === ownKey &&
                    Math.abs(clock.now() - sentAt) < RECENT.age,
            );
            return asked ?? this.ask(contactKey);
        });
    }

    decline(request: MessageRef): Promise<void> {
        return this.#deps.annotations.set(request, requestClosingKind, {
            closing: "declined",
        });
    }

    /** Shares the address of the contact's account, and tells them so in the chat. */
    share(contactKey: string): Promise<void> {
        const { chats, contacts } = this.#deps;
        return this.#mutex(async () => {
            this.#requireContact(contactKey);
            if (contacts.get(contactKey)?.shareAddress) return;
            await contacts.setShareAddress(contactKey, true);
            await chats.send(contactKey, {
                ...addressSharedKind.write({}),
                body: "Shared a wallet address",
            });
        });
    }

    #requireContact(contactKey: string): void {
        if (this.#deps.contacts.relation(contactKey) !== "accepted")
            throw new WalletError(
                "unavailable",
                "Wallet addresses are shared in a direct chat with a contact.",
            );
    }
}
