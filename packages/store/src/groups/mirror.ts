import { profiles } from "@ecmw/client/contacts";
import { conversations } from "@ecmw/client/conversations";

import type { Mirror } from "../shared/command.ts";

import { throttled } from "../shared/throttled.ts";
import { groupsChanged, type GroupsState } from "./slice.ts";

export const mirrorGroups: Mirror = (account, dispatch) => {
    const { communities, contacts, db, groups, tasks } = account;
    let published = "";

    async function publish(): Promise<void> {
        const state: GroupsState = {
            lastAuthors: await groups.lastAuthors(),
            invitees: groups.invitees(),
            requests: groups.requests().map((request) => ({
                ...request,
                inviterName: contacts.nameOf(request.inviter),
            })),
        };
        // Most of what wakes this concerns other chats, and must not redraw the list.
        const text = JSON.stringify(state);
        if (text !== published) dispatch(groupsChanged(state));
        published = text;
    }
    const publishSoon = throttled(tasks, publish);
    const unsubscribes = [
        db.watch(conversations, publishSoon),
        db.watch(profiles, publishSoon),
    ];
    communities.on("members", publishSoon);
    groups.on("change", publishSoon);
    publishSoon();
    return () => {
        for (const unsubscribe of unsubscribes) unsubscribe();
        communities.off("members", publishSoon);
        groups.off("change", publishSoon);
    };
};
