import type { MemberView } from "@ecmw/client/communities";

import { batched } from "../chats/batched.ts";
import { command } from "../command.ts";

export interface MemberList {
    error?: unknown;
    hasMore: boolean;
    members: MemberView[];
    /** What these members were found by. */
    search: string;
}

export interface MemberWatch {
    /** Loads another page, or tries again after an error. */
    more: () => void;
    stop: () => void;
}

interface Wanted {
    communityId: string;
    pageSize: number;
    search: string;
}

/** Shows a page of members at a time, and keeps those shown up to date. */
export const watchMembers = command(
    (
        { account },
        { communityId, pageSize, search }: Wanted,
        show: (list: MemberList) => void,
    ): MemberWatch => {
        const { communities, socket } = account;
        let found = new Map<string, MemberView>();
        let after: null | number | undefined;
        let shown: MemberView[] = [];
        let wanted = pageSize;
        let isStale = false;
        let isStopped = false;

        async function fill(): Promise<void> {
            if (isStale) {
                found = new Map();
                after = undefined;
                isStale = false;
            }
            while (after !== null && found.size < wanted && !isStopped) {
                const page = await communities.members(communityId, {
                    after,
                    limit: pageSize,
                    search,
                });
                for (const member of page.members)
                    found.set(member.key, member);
                after = page.next;
            }
            shown = [...found.values()];
        }
        const load = batched(account, async () => {
            const error = await fill().catch((failure: unknown) => failure);
            if (!isStopped)
                show({
                    error,
                    hasMore: after !== null,
                    members: shown,
                    search,
                });
        });
        function reload(changedId = communityId): void {
            if (changedId !== communityId) return;
            isStale = true;
            load();
        }

        communities.on("members", reload);
        // Offline, the list holds only those who were known already.
        socket.on("ready", reload);
        load();
        return {
            more() {
                wanted = shown.length + pageSize;
                if (after !== null) load();
            },
            stop() {
                isStopped = true;
                communities.off("members", reload);
                socket.off("ready", reload);
            },
        };
    },
);

export const findMembers = command(
    async ({ account }, communityId: string, search: string, limit: number) =>
        (await account.communities.members(communityId, { limit, search }))
            .members,
);
