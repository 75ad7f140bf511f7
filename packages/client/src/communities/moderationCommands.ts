import { type Pace, paceSchema } from "@ecmw/wire/communities";

import type { History, MessageRef } from "../conversations/index.ts";
import type { Database } from "../core/database/index.ts";
import type { LogPage, WriteOutcome } from "./api/views.ts";
import type { Community } from "./community.ts";
import type { CommunityRegistry } from "./registry.ts";

import { InputError } from "../core/errors.ts";
import { logPage } from "./acts/logPage.ts";
import { erasureOf } from "./acts/requests.ts";
import { submitAct, submitCommand } from "./commands.ts";
import { NAMELESS } from "./members/names.ts";
import { splitConversationId } from "./state/conversationIds.ts";

type Outcome = Promise<WriteOutcome>;

interface Deps {
    db: Database;
    history: History;
    registry: CommunityRegistry;
}

const nameIn = ({ members }: Community, key: string): string =>
    members.get(key)?.name || NAMELESS;

/** What the owner and the moderators do to keep order. Members are named by their member keys. */
export class Moderation {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    async appoint(id: string, key: string): Outcome {
        const community = this.#deps.registry.require(id);
        return submitCommand(
            community,
            `Make ${nameIn(community, key)} a moderator`,
            { type: "appoint", key },
        );
    }

    /** Deletes another member's post, for everyone and from the server. */
    async deletePost(ref: MessageRef): Outcome {
        const { author, channel, community } = await this.#locate(ref);
        const post = (await this.#deps.history.get(ref)) ?? ref;
        return submitAct(community, "Delete a post", {
            deed: { type: "erase", member: author },
            details: { post: { channel, id: ref.id } },
            erases: erasureOf(community.credentials, community.store, [post]),
        });
    }

    async dismiss(id: string, key: string): Outcome {
        const community = this.#deps.registry.require(id);
        return submitCommand(
            community,
            `Unmake ${nameIn(community, key)} as a moderator`,
            { type: "dismiss", key },
        );
    }

    /** Who did what, as far as this device has seen it while its account held a role. */
    async log(id: string, from: LogPage["next"] = null): Promise<LogPage> {
        const { members, store } = this.#deps.registry.require(id);
        return logPage({ db: this.#deps.db, members, store }, from);
    }

    /** It needs the server, which must still have the post. */
    async pin(ref: MessageRef): Outcome {
        const { author, community } = await this.#locate(ref);
        return submitAct(
            community,
            "Pin a post",
            await community.pins.orderPin(ref, author),
        );
    }

    /** Sets the seconds that an ordinary member must leave between posts in a channel. Zero turns slow mode off. */
    async slow(conversationId: string, seconds: Pace): Outcome {
        if (!paceSchema.safeParse(seconds).success)
            throw new InputError("Slow mode has no such pace.");
        const { channel, community } = splitConversationId(conversationId);
        return submitAct(
            this.#deps.registry.require(community),
            seconds === 0 ? "Turn slow mode off" : "Set slow mode",
            { deed: { type: "slow", channel, seconds } },
        );
    }

    /** The server stops serving them at once, and the owner's app removes them when it is next online. */
    async suspend(
        id: string,
        key: string,
        { deletesPosts = false } = {},
    ): Outcome {
        const community = this.#deps.registry.require(id);
        const name = nameIn(community, key);
        return submitAct(
            community,
            deletesPosts
                ? `Suspend ${name} and delete their posts`
                : `Suspend ${name}`,
            {
                deed: { type: "suspend", member: key },
                details: deletesPosts ? { purges: true } : {},
            },
        );
    }

    async unpin(ref: MessageRef): Outcome {
        const { community } = await this.#locate(ref);
        const order = community.pins.orderUnpin(ref);
        return order ? submitAct(community, "Unpin a post", order) : "done";
    }

    async #locate({ conversationId, senderKey }: MessageRef): Promise<{
        author: string;
        channel: string;
        community: Community;
    }> {
        const { channel, community: id } = splitConversationId(conversationId);
        const community = this.#deps.registry.require(id);
        await community.members.load();
        const author = community.members.bySenderKey(senderKey)?.key;
        if (!author)
            throw new InputError("This post's author is not known here.");
        return { author, channel, community };
    }
}
