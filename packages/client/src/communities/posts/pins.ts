import { EventEmitter } from "eventemitter3";

import { fromHex, type Primitives, toHex } from "@ecmw/crypto";
import {
    deleteToken,
    postTag,
    releasedPostTag,
} from "@ecmw/crypto/communities";
import { MAX_PINS, may } from "@ecmw/wire/communities";

import type {
    History,
    Message,
    MessageRef,
} from "../../conversations/index.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { ActOrder } from "../acts/requests.ts";
import type { ControlLogSync } from "../controlLog/sync.ts";
import type { VerifiedMembers } from "../members/verifiedMembers.ts";
import type { CommunityStore } from "../state/store.ts";
import type { PostReceiver } from "./receiver.ts";

import { messageKey, RETRACTED_KIND } from "../../conversations/index.ts";
import { InputError } from "../../core/errors.ts";
import {
    conversationIdOf,
    splitConversationId,
} from "../state/conversationIds.ts";
import { roleOf } from "../state/roles.ts";
import { verifyPost, withOriginal } from "./verification.ts";

interface Deps {
    controlLog: ControlLogSync;
    history: History;
    members: VerifiedMembers;
    primitives: Primitives;
    receiver: PostReceiver;
    store: CommunityStore;
    tasks: Tasks;
}

interface Pin {
    author: string;
    digest: string | undefined;
    edit: string | undefined;
    ref: MessageRef;
    seq: number;
    tag: string;
}

const mayShow = (message: Message | undefined): message is Message =>
    message?.deleted === false &&
    message.kind !== RETRACTED_KIND &&
    message.expiresAt === undefined;

/** A community's pinned posts. The server keeps each past its 30 days, for those who come later. */
export class Pins extends EventEmitter<{
    change: [];
    dead: [unpin: ActOrder];
}> {
    /** Call it when the standing acts have changed. */
    readonly refresh: () => void;
    /** The tags that the server has been asked for since the app was unlocked. */
    readonly #asked = new Set<string>();
    readonly #deps: Deps;
    readonly #dead = new Set<string>();
    #keys = new Set<string>();
    #shown: Message[] = [];

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
        this.refresh = deps.tasks.job(() => this.#load()).wake;
        this.refresh();
    }

    /** The last to be pinned comes first. */
    get #all(): Pin[] {
        const { members, store } = this.#deps;
        return Object.values(store.standing)
            .flatMap((act): Pin[] => {
                if (act?.deed.type !== "pin" || !act.details.post) return [];
                const { channel, id } = act.details.post;
                const [senderKey] = members.senderKeysOf(act.deed.author);
                const ref = {
                    conversationId: conversationIdOf(store.id, channel),
                    id,
                    senderKey,
                };
                return [
                    {
                        author: act.deed.author,
                        digest: act.details.digest,
                        edit: act.details.edit,
                        ref,
                        seq: act.seq,
                        tag: act.deed.tag,
                    },
                ];
            })
            .sort((a, b) => b.seq - a.seq);
    }

    /** Fetches the pinned posts that this device has never had. */
    async fetchMissing(): Promise<void> {
        const { controlLog, history, members, receiver } = this.#deps;
        await members.load();
        let due: Pin[] = [];
        for (const pin of this.#all.filter(
            ({ tag }) => !this.#asked.has(tag),
        )) {
            const known = await history.get(pin.ref);
            if (!known || known.awaited) due.push(pin);
            else this.#asked.add(pin.tag);
        }
        while (due.length > 0) {
            const asked = due.slice(0, MAX_PINS);
            const [posts, state] = await controlLog.ask("tagged", () => ({
                tags: asked.map(({ tag }) => tag),
            }));
            await receiver.receivePinned(
                state,
                posts,
                asked.map(({ digest }) => digest),
            );
            const answered = asked.filter(({ tag }) =>
                posts.some((post) => post.tag === tag),
            );
            for (const { tag } of answered.length > 0 ? answered : asked)
                this.#asked.add(tag);
            due = due.filter(({ tag }) => !this.#asked.has(tag));
        }
        if (this.#deps.store.isOwner) await this.#findDead();
    }

    in(conversationId: string): Message[] {
        return this.#shown.filter(
            (message) => message.conversationId === conversationId,
        );
    }

    messageChanged(key: string): void {
        if (this.#keys.has(key)) this.refresh();
    }

    /** A pin names the post's hash, so this asks the server for the post and checks that it is the one on screen. */
    async orderPin(ref: MessageRef, author: string): Promise<ActOrder> {
        const { controlLog, history, primitives, store } = this.#deps;
        const { id, senderKey } = ref;
        const message = await history.get(ref);
        if (message?.expiresAt !== undefined)
            throw new InputError("A disappearing post cannot be pinned.");
        if (!mayShow(message)) throw new InputError("That post is gone.");
        const tags = [
            postTag(primitives, fromHex(author), {
                token: deleteToken(primitives, store.id, id),
            }),
            releasedPostTag(primitives, store.id, senderKey, id),
        ];
        const [posts, state] = await controlLog.ask("tagged", () => ({ tags }));
        const post = posts.find((each) => {
            const signed = verifyPost(
                { id: store.id, primitives },
                state,
                each,
                { chained: true },
            );
            const content =
                signed?.author === author
                    ? withOriginal(signed).at(-1)?.content
                    : undefined;
            return (
                tags.includes(each.tag) &&
                content?.id === id &&
                content.body === message.body &&
                content.data === message.data
            );
        });
        if (!post)
            throw new InputError(
                "The server does not have this post. Post it again, and pin that.",
            );
        return {
            deed: { type: "pin", author, tag: post.tag },
            details: {
                digest: toHex(primitives.sha256(post.ciphertext)),
                ...(message.edit && { edit: message.edit.id }),
                post: { channel: post.channel, id },
            },
        };
    }

    /** Null if it is not pinned. */
    orderUnpin(ref: MessageRef): ActOrder | null {
        const pin = this.#all.find(
            (each) => messageKey(each.ref) === messageKey(ref),
        );
        const { channel } = splitConversationId(ref.conversationId);
        return pin
            ? {
                  deed: { type: "unpin", tag: pin.tag },
                  details: { post: { channel, id: ref.id } },
              }
            : null;
    }

    /** A pin that shows nothing cannot be undone from its post, and would keep its room and its text on the server for good. */
    async #findDead(): Promise<void> {
        const { history, store } = this.#deps;
        const pins = this.#all;
        for (const { deed, digest } of Object.values(store.standing).flatMap(
            (act) => act ?? [],
        )) {
            if (deed.type !== "pin" || this.#dead.has(digest)) continue;
            const pin = pins.find(({ tag }) => tag === deed.tag);
            if (pin && !this.#asked.has(pin.tag)) continue;
            const message = pin && (await history.get(pin.ref));
            const isDeletedHere = message?.deleted === true && !message.awaited;
            if (isDeletedHere || mayShow(message)) continue;
            this.#dead.add(digest);
            this.emit("dead", { deed: { type: "unpin", tag: deed.tag } });
        }
    }

    /** An edit by an ordinary member ends the pin, as it does on the server. */
    #stands({ author, edit }: Pin, message: Message): boolean {
        const { state } = this.#deps.store;
        return (
            message.edit?.id === edit ||
            (state !== undefined && may(roleOf(state, author), "pinPosts"))
        );
    }

    async #load(): Promise<void> {
        const { history, members } = this.#deps;
        if (this.#all.length + this.#keys.size === 0) return;
        await members.load();
        const pins = new Map(
            this.#all.map((pin) => [messageKey(pin.ref), pin]),
        );
        this.#keys = new Set(pins.keys());
        const shown: Message[] = [];
        for (const pin of pins.values()) {
            const message = await history.get(pin.ref);
            if (mayShow(message) && this.#stands(pin, message))
                shown.push(message);
        }
        this.#shown = shown;
        this.emit("change");
    }
}
