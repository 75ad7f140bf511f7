import { communityRefusal } from "@ecmw/wire/communities";

import type { Contacts } from "../contacts/index.ts";
import type { Carrier, Content, Message } from "../conversations/index.ts";
import type { Transaction } from "../core/database/index.ts";
import type { Registry } from "./registry.ts";
import type { MemberView } from "./views.ts";

import { InputError } from "../core/errors.ts";
import { placeOf } from "./charter.ts";
import { queuedPosts, sentPosts } from "./records.ts";
import { withoutServer } from "./troubles.ts";

/** Lets a channel be a conversation like any other. */
export class ChannelCarrier implements Carrier {
    readonly #contacts: Contacts;
    readonly #registry: Registry;

    constructor(registry: Registry, contacts: Contacts) {
        this.#contacts = contacts;
        this.#registry = registry;
    }

    authorOf(
        conversationId: string,
        senderKey: string,
    ): MemberView | undefined {
        const people = this.#registry.ofConversation(conversationId)?.people;
        const person = people?.byChatKey(senderKey);
        return person && people?.viewOf(person);
    }

    cancel(tx: Transaction, { id }: Message): void {
        tx.delete(queuedPosts, id);
        tx.delete(sentPosts, id);
    }

    isKnown(): boolean {
        return true;
    }

    moderates(conversationId: string, senderKey: string): boolean {
        return this.authorOf(conversationId, senderKey)?.isOwner === true;
    }

    /** With their tag, if someone else here has that name. */
    nameOf(conversationId: string, senderKey: string): string {
        return (
            this.authorOf(conversationId, senderKey)?.mention.slice(1) ??
            this.#contacts.nameOf(senderKey)
        );
    }

    /** Opening a channel never waits for the network. */
    async backfill(
        conversationId: string,
        { older }: { older: boolean },
    ): Promise<boolean> {
        const community = this.#registry.ofConversation(conversationId);
        if (!community) return false;
        const { account, feed, people } = community;
        const fetchOlder = (): Promise<boolean> =>
            feed
                .fetchOlder(placeOf(conversationId).channel)
                .then(() => feed.hasOlder, withoutServer);
        await people.load();
        if (older) return fetchOlder();
        if (!account.history.conversation(conversationId)?.last)
            account.tasks.run(fetchOlder);
        return feed.hasOlder;
    }

    send(tx: Transaction, conversationId: string, content: Content): void {
        const community = this.#registry.ofConversation(conversationId);
        if (!community) throw communityRefusal("not_member");
        const place = placeOf(conversationId);
        const refusal = community.poster.refusalIn(place.channel);
        if (refusal) throw new InputError(refusal);
        tx.put(queuedPosts, { ...place, content });
        tx.afterCommit(community.queue.wake);
    }

    titleOf(conversationId: string): string {
        return this.channelTitle(conversationId) ?? "Deleted channel";
    }

    channelTitle(conversationId: string): string | undefined {
        const { channel } = placeOf(conversationId);
        const found = this.#registry
            .ofConversation(conversationId)
            ?.charter?.channels.find(({ id }) => id === channel);
        return found && `#${found.name}`;
    }
}
