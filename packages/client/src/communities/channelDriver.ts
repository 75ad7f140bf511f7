import { communityRefusal } from "@ecmw/wire/communities";

import type { Contacts } from "../contacts/index.ts";
import type {
    Content,
    ConversationDriver,
    Message,
} from "../conversations/index.ts";
import type { Transaction } from "../core/database/index.ts";
import type { MemberView } from "./api/views.ts";
import type { CommunityRegistry } from "./registry.ts";

import { InputError } from "../core/errors.ts";
import { isControl } from "./formats/post.ts";
import { readOnlyReason } from "./posts/permissions.ts";
import { queuedPosts, sentPosts } from "./posts/records.ts";
import { splitConversationId } from "./state/conversationIds.ts";
import { falseIfUnavailable } from "./transport/refusals.ts";

interface Deps {
    contacts: Contacts;
    registry: CommunityRegistry;
}

/** Lets `Chats` treat a channel like any other conversation. */
export class ChannelDriver implements ConversationDriver {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    authorOf(
        conversationId: string,
        senderKey: string,
    ): MemberView | undefined {
        const members =
            this.#deps.registry.ofConversation(conversationId)?.members;
        const member = members?.bySenderKey(senderKey);
        return member && members?.viewOf(member);
    }

    cancel(tx: Transaction, { id }: Message): void {
        tx.delete(queuedPosts, id);
        tx.delete(sentPosts, id);
    }

    hides(conversationId: string, senderKey: string): boolean {
        const community = this.#deps.registry.ofConversation(conversationId);
        return community?.blocked.hides(senderKey) ?? false;
    }

    isKnown(): boolean {
        return true;
    }

    moderates(conversationId: string, senderKey: string): boolean {
        return this.authorOf(conversationId, senderKey)?.role === "owner";
    }

    /** The name has their tag if another member has the same name. */
    nameOf(conversationId: string, senderKey: string): string {
        return (
            this.authorOf(conversationId, senderKey)?.mention.slice(1) ??
            this.#deps.contacts.nameOf(senderKey)
        );
    }

    /** Only scrolling back waits for the network. Opening a channel does not. */
    async backfill(
        conversationId: string,
        { older }: { older: boolean },
    ): Promise<boolean> {
        const community = this.#deps.registry.ofConversation(conversationId);
        if (!community) return false;
        const { jobs, members, postLog } = community;
        await members.load();
        if (older)
            return postLog
                .fetchOlder(splitConversationId(conversationId).channel)
                .then(() => postLog.hasOlder, falseIfUnavailable);
        jobs.retryFailed();
        postLog.fill(conversationId);
        return postLog.hasOlder;
    }

    async refreshNames(
        conversationId: string,
        senderKeys: string[],
    ): Promise<void> {
        const community = this.#deps.registry.ofConversation(conversationId);
        if (!community?.store.isMember) return;
        const { memberRefresh, members } = community;
        await members.load();
        // A name is marked if it looks like one of the staff's, so theirs must be up to date too.
        await memberRefresh
            .refresh([
                ...members.staffKeys,
                ...senderKeys.flatMap(
                    (key) => members.bySenderKey(key)?.key ?? [],
                ),
            ])
            .catch(falseIfUnavailable);
    }

    send(tx: Transaction, conversationId: string, content: Content): void {
        const community = this.#deps.registry.ofConversation(conversationId);
        if (!community) throw communityRefusal("not_member");
        const ids = splitConversationId(conversationId);
        const reason = readOnlyReason(community.store, ids.channel, {
            isControl: isControl(content),
        });
        if (reason) throw new InputError(reason);
        tx.put(queuedPosts, { ...ids, content });
        tx.afterCommit(() => community.writeSender.sendNow());
    }

    titleOf(conversationId: string): string {
        return this.channelTitle(conversationId) ?? "Deleted channel";
    }

    channelTitle(conversationId: string): string | undefined {
        const { channel } = splitConversationId(conversationId);
        const state =
            this.#deps.registry.ofConversation(conversationId)?.store.state;
        const found = state?.channels.find(({ id }) => id === channel);
        return found && (state?.isGroup ? state.name : `#${found.name}`);
    }
}
