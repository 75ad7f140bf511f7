import type { NewPost } from "@ecmw/wire/communities";

import { HOUR, SECOND } from "@ecmw/wire";

import type { History } from "../../conversations/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { PostContent } from "../formats/post.ts";
import type { MemberCredentials } from "../formats/sealing.ts";
import type { CommunityStore } from "../state/store.ts";
import type { OwnPost } from "./records.ts";

import {
    editKind,
    extrasOf,
    retractionKind,
} from "../../conversations/index.ts";
import { InputError } from "../../core/errors.ts";
import { erasureOf } from "../acts/requests.ts";
import { conversationIdOf } from "../state/conversationIds.ts";

/** A post that is ready to be sealed, and what the server is told beside it. */
export interface OutgoingPost {
    channel: string;
    clear: Pick<NewPost, "erases" | "expiresHour" | "replaces">;
    content: PostContent;
}

interface Deps {
    clock: Clock;
    credentials: MemberCredentials;
    history: History;
    serverNow: () => number;
    store: CommunityStore;
}

/** Adds what makes the server drop text that is deleted, edited or out of time. */
export async function outgoingOf(
    { clock, credentials, history, serverNow, store }: Deps,
    { channel, content }: OwnPost,
): Promise<OutgoingPost> {
    const senderKey = credentials.self.chatKey;
    const retraction = retractionKind.read(content);
    if (retraction) {
        const erases = erasureOf(credentials, store, [
            { ...retraction, senderKey },
        ]);
        return { channel, clear: { erases }, content };
    }
    const edit = editKind.read(content);
    if (!edit && !extrasOf(content).lifetime)
        return { channel, clear: {}, content };

    const conversationId = conversationIdOf(store.id, channel);
    const message = await history.get({
        conversationId,
        id: (edit ?? content).id,
        senderKey,
    });
    if (!message || message.deleted)
        throw new InputError("That message is gone.");
    const { data, expiresAt, sentAt, state } = message;
    const { lifetime = 0 } = extrasOf(message);
    const timeLeft =
        expiresAt &&
        (state === "queued" ? lifetime * SECOND : expiresAt - clock.now());
    const endsAt =
        timeLeft === undefined ? undefined : Math.ceil(serverNow() + timeLeft);
    const original = { clock: message.clock, data, sentAt: Math.floor(sentAt) };
    return {
        channel,
        clear: {
            ...(edit && { replaces: true }),
            // Rounded up, so that the server does not store when it was sent.
            ...(endsAt && { expiresHour: Math.ceil(endsAt / HOUR) }),
        },
        content: {
            ...content,
            ...(edit && { original }),
            ...(endsAt && { endsAt }),
        },
    };
}
