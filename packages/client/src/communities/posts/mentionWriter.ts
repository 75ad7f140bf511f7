import type { History, Mention } from "../../conversations/index.ts";
import type { Roster } from "../members/roster.ts";
import type { VerifiedMembers } from "../members/verifiedMembers.ts";
import type { OwnPost } from "./records.ts";

import { fold } from "../../conversations/index.ts";
import { EVERYONE, NAMELESS } from "../members/names.ts";
import { conversationIdOf } from "../state/conversationIds.ts";
import { findMentions, mentionStarts, textOf } from "./mentionText.ts";

type TagsByName = Map<string, string[]>;

interface Deps {
    history: History;
    members: VerifiedMembers;
    ownKey: string;
    roster: Roster;
}

function tagsByName(mentions: Mention[]): TagsByName {
    const tags: TagsByName = new Map();
    for (const { name, tag } of mentions)
        tags.set(name, [...(tags.get(name) ?? []), tag]);
    return tags;
}

/** The ways to write a member: by name, and by name and tag. */
function spellingsOf({ name, tag }: Mention): Mention[] {
    const tagged = { name: `${name || fold(NAMELESS)}#${tag}`, tag };
    return name ? [{ name, tag }, tagged] : [tagged];
}

/** Turns the names in this person's posts into the keys that they stand for now, as the posts are sent. */
export class MentionWriter {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    async addTo<Post extends OwnPost>(posts: Post[]): Promise<Post[]> {
        const { history, ownKey: senderKey } = this.#deps;
        const named: Post[] = [];
        let lists: TagsByName[] | undefined;
        for (const post of posts) {
            const text = textOf(post.content);
            if (!text?.body.includes("@")) {
                named.push(post);
                continue;
            }
            if (mentionStarts(text.body).length > 0)
                lists ??= await this.#listMembers();
            const conversationId = conversationIdOf(
                post.community,
                post.channel,
            );
            const earlier = await history.get({
                conversationId,
                id: text.id,
                senderKey,
            });
            // An edit keeps whom a name stood for. Readers drop "@everyone" from an author without that power.
            const everyone = { name: EVERYONE, tag: EVERYONE };
            const byRank = [
                tagsByName([everyone]),
                tagsByName(earlier?.mentions ?? []),
                ...(lists ?? []),
            ];
            const mentions = findMentions(text.body, (name) =>
                byRank.find((list) => list.has(name))?.get(name),
            );
            named.push({ ...post, content: { ...post.content, mentions } });
        }
        return named;
    }

    /** First the names as this person has been shown them, then those of the whole roster. */
    async #listMembers(): Promise<TagsByName[]> {
        const { members, roster } = this.#deps;
        await members.load();
        await roster.fetchAll();
        const rows = (await roster.rows()).filter((row) =>
            roster.isOnServer(row),
        );
        const shown = rows.flatMap(({ key, tag }) => {
            const member = members.get(key);
            return member ? [{ name: fold(member.name), tag }] : [];
        });
        return [shown, rows].map((list) =>
            tagsByName(list.flatMap(spellingsOf)),
        );
    }
}
