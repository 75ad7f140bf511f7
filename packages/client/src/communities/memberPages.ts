import { toHex } from "@ecmw/crypto";

import type { Community } from "./community.ts";
import type { Listing } from "./records.ts";
import type { MemberPage, MemberQuery, MemberView } from "./views.ts";

import { fold } from "../conversations/index.ts";
import { isBanned } from "./charter.ts";
import { withoutServer } from "./troubles.ts";

const PAGE_SIZE = 50;

/** Fetches no more of the list than this page needs, and checks only those on it. */
export async function memberPage(
    community: Community,
    { after = 0, limit = PAGE_SIZE, search = "" }: MemberQuery,
): Promise<MemberPage> {
    const { follower, people, roster, seat } = community;
    const ownerKey = toHex(seat.ownerKey ?? new Uint8Array());
    const wanted = fold(search).trim().replace(/^@/, "");
    const matches = (name: string, tag: string): boolean =>
        name.includes(wanted) ||
        (wanted.length > 3 && tag.startsWith(wanted)) ||
        (wanted.includes("#") && `${name}#${tag}`.includes(wanted));
    const find = async (): Promise<Listing[]> =>
        (await roster.rows()).filter(
            (row) =>
                row.position > after &&
                matches(row.name, row.tag) &&
                row.key !== ownerKey &&
                roster.isServed(row),
        );

    await people.load();
    const isOnline = await follower.inStep().then(() => true, withoutServer);
    let found = await find();
    // Names and leaves come last in the server's order, so a list that was once whole is brought up to date.
    const wasWhole = roster.cursor.sum !== null;
    let hasMore = isOnline && !roster.isCurrent;
    while (hasMore && (wasWhole || found.length <= limit)) {
        hasMore = await roster.fetchPage().catch(withoutServer);
        found = await find();
    }

    const page = found.slice(0, limit);
    const shown: (Partial<Listing> & { key: string })[] =
        after === 0 ? [{ key: ownerKey }, ...page] : page;
    const due = shown.filter(({ key, version }) => {
        const person = people.get(key);
        return (
            (person?.provenUntil ?? -1) < (community.charter?.epoch ?? 0) ||
            person?.version !== version
        );
    });
    const isChecked =
        isOnline &&
        (await people
            .check(due.map(({ key }) => key))
            .then(() => true, withoutServer));
    const { charter } = community;
    const members = shown.flatMap(({ key }): MemberView[] => {
        const person = people.get(key);
        if (!charter || !person || isBanned(charter, person, charter.epoch))
            return [];
        if (isChecked && person.provenUntil < charter.epoch) return [];
        const view = people.viewOf(person);
        return matches(fold(view.name), view.tag) ? [view] : [];
    });
    const last = found.length > limit ? page.at(-1) : undefined;
    return { members, next: last?.position ?? null };
}
