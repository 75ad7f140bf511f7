import type { MemberView } from "@ecmw/client/communities";

import { command } from "../shared/command.ts";
import { throttled } from "../shared/throttled.ts";

export interface MemberList {
    error?: unknown;
    hasMore: boolean;
    members: MemberView[];
    /** The search text that these members match. */
    search: string;
}

export interface MemberWatch {
    /** Loads another page, or tries again after an error. */
    more: () => void;
    stop: () => void;
}

interface MemberSearch {
    communityId: string;
    pageSize: number;
    search: string;
}

/** Loads members a page at a time, and keeps the loaded ones up to date. */
export const watchMembers = command(
    (
        { account },
        { communityId, pageSize, search }: MemberSearch,
        onChange: (list: MemberList) => void,
    ): MemberWatch => {
        const { communities, connectivity } = account;
        let found = new Map<string, MemberView>();
        let after: null | number | undefined;
        let loaded: MemberView[] = [];
        let targetCount = pageSize;
        let isStale = false;
        let isStopped = false;

        async function fill(): Promise<void> {
            if (isStale) {
                found = new Map();
                after = undefined;
                isStale = false;
            }
            while (after !== null && found.size < targetCount && !isStopped) {
                const page = await communities.members(communityId, {
                    after,
                    limit: pageSize,
                    search,
                });
                for (const member of page.members)
                    found.set(member.key, member);
                after = page.next;
            }
            loaded = [...found.values()];
        }
        const load = throttled(account.tasks, async () => {
            const error = await fill().catch((failure: unknown) => failure);
            if (!isStopped)
                onChange({
                    error,
                    hasMore: after !== null,
                    members: loaded,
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
        connectivity.on("ready", reload);
        load();
        return {
            more() {
                targetCount = loaded.length + pageSize;
                if (after !== null) load();
            },
            stop() {
                isStopped = true;
                communities.off("members", reload);
                connectivity.off("ready", reload);
            },
        };
    },
);
