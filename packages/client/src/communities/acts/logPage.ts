import type { Database } from "../../core/database/index.ts";
import type { LogPage, MemberView } from "../api/views.ts";
import type { VerifiedMembers } from "../members/verifiedMembers.ts";
import type { CommunityStore } from "../state/store.ts";

import { falseIfUnavailable } from "../transport/refusals.ts";
import { logEntries } from "./records.ts";

const PAGE_SIZE = 50;

interface Deps {
    db: Database;
    members: VerifiedMembers;
    store: CommunityStore;
}

export async function logPage(
    { db, members, store }: Deps,
    from: LogPage["next"],
): Promise<LogPage> {
    const entries = await db.list(logEntries, {
        from: from ?? undefined,
        limit: PAGE_SIZE,
        order: "desc",
        scope: store.id,
    });
    await members
        .verifyUnknown(entries.flatMap(({ by, member }) => [by, member ?? by]))
        .catch(falseIfUnavailable);
    const { bans = [], channels = [] } = store.state ?? {};
    const viewOf = (key: string): MemberView =>
        members.viewOf(
            members.get(key) ??
                bans.find((ban) => ban.key === key) ?? {
                    chatKey: null,
                    key,
                    name: "",
                },
        );
    const last = entries[PAGE_SIZE - 1];
    return {
        lines: entries.map(
            ({ at, by, channel, id, member, seconds, what }) => ({
                at,
                by: viewOf(by),
                channelName: channels.find((each) => each.id === channel)?.name,
                id,
                member: member === undefined ? undefined : viewOf(member),
                seconds,
                what,
            }),
        ),
        next: last ? { key: logEntries.key(last), position: last.order } : null,
    };
}
