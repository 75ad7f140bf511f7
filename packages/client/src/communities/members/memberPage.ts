import type { MemberPage, MemberQuery, MemberView } from "../api/views.ts";
import type { ControlLogSync } from "../controlLog/sync.ts";
import type { CommunityStore } from "../state/store.ts";
import type { RosterRow } from "./records.ts";
import type { Roster } from "./roster.ts";
import type { VerifiedMembers } from "./verifiedMembers.ts";

import { fold } from "../../conversations/index.ts";
import { falseIfUnavailable } from "../transport/refusals.ts";

const PAGE_SIZE = 50;

interface Deps {
    controlLog: ControlLogSync;
    members: VerifiedMembers;
    roster: Roster;
    store: CommunityStore;
}

/** Fetches no more of the roster than this page needs, and verifies only the members on it. */
export async function memberPage(
    { controlLog, members, roster, store }: Deps,
    { after = 0, limit = PAGE_SIZE, search = "" }: MemberQuery,
): Promise<MemberPage> {
    const wanted = fold(search).trim().replace(/^@/, "");
    const matches = (name: string, tag: string): boolean =>
        name.includes(wanted) ||
        (wanted.length > 3 && tag.startsWith(wanted)) ||
        (wanted.includes("#") && `${name}#${tag}`.includes(wanted));
    const find = async (): Promise<RosterRow[]> => {
        const staff = new Set(members.staffKeys);
        return (await roster.rows()).filter(
            (row) =>
                row.position > after &&
                matches(row.name, row.tag) &&
                !staff.has(row.key) &&
                roster.isOnServer(row),
        );
    };

    await members.load();
    const isOnline = await controlLog
        .ensureSynced()
        .then(() => true, falseIfUnavailable);
    let matching = await find();
    // The server sends changed rows last, so a list that was once complete is fetched to its end to get renames and leaves.
    const wasComplete = roster.cursor.sum !== null;
    let hasMore = isOnline && !roster.isCurrent;
    while (hasMore && (wasComplete || matching.length <= limit)) {
        hasMore = await roster.fetchPage().catch(falseIfUnavailable);
        matching = await find();
    }

    const page = matching.slice(0, limit);
    const shown: (Partial<RosterRow> & { key: string })[] =
        after === 0
            ? [...members.staffKeys.map((key) => ({ key })), ...page]
            : page;
    const due = shown.filter(({ key, version }) => {
        const member = members.get(key);
        return (
            (member?.provenUntil ?? -1) < (store.state?.epoch ?? 0) ||
            member?.version !== version
        );
    });
    const isVerified =
        isOnline &&
        (await members
            .verify(due.map(({ key }) => key))
            .then(() => true, falseIfUnavailable));
    const { state } = store;
    const views = shown.flatMap(({ key }): MemberView[] => {
        const member = members.get(key);
        if (!state || !member) return [];
        if (isVerified && member.provenUntil < state.epoch) return [];
        const view = members.viewOf(member);
        if (view.status === "banned") return [];
        if (view.role !== "member" && view.status === "left") return [];
        return matches(fold(view.name), view.tag) ? [view] : [];
    });
    const last = matching.length > limit ? page.at(-1) : undefined;
    return { members: views, next: last?.position ?? null };
}
