import type { Timeline } from "@ecmw/client/conversations";

import { contactRecords, profiles } from "@ecmw/client/contacts";

import { command } from "../shared/command.ts";
import { throttled } from "../shared/throttled.ts";
import { timelineChanged, type TimelineState } from "./slice.ts";

export type TimelineControls = Pick<
    Timeline,
    "close" | "extend" | "follow" | "jump" | "open"
>;

/** Mirrors the loaded messages of a conversation into the state, under the screen's id, until `close` is called. */
export const watchTimeline = command(
    (
        { account, dispatch },
        screenId: string,
        conversationId: string,
    ): TimelineControls => {
        const { chats, communities, db } = account;
        const timeline = account.timeline(conversationId);
        let isOpen = true;
        let authorKeys: string[] = [];
        const refreshNames = throttled(account.tasks, () =>
            chats
                .driverOf(conversationId)
                .refreshNames?.(conversationId, authorKeys),
        );
        const publish = throttled(account.tasks, async () => {
            const view = await timeline.view();
            const names: TimelineState["names"] = {};
            for (const one of [...view.messages, ...Object.values(view.quoted)])
                if (one)
                    names[one.senderKey] ??= chats.nameOf(
                        conversationId,
                        one.senderKey,
                    );
            if (!isOpen || view.anchor.count === 0) return;
            authorKeys = Object.keys(names);
            const members = Object.fromEntries(
                authorKeys.map((key) => [
                    key,
                    communities.author(conversationId, key),
                ]),
            );
            dispatch(timelineChanged([screenId, { ...view, members, names }]));
            refreshNames();
        });
        function onMembersChange(communityId: string): void {
            if (conversationId.startsWith(communityId)) publish();
        }
        timeline.on("change", publish);
        communities.on("members", onMembersChange);
        const unsubscribes = [
            timeline.close,
            db.watch(contactRecords, publish),
            db.watch(profiles, publish),
            () => void communities.off("members", onMembersChange),
        ];
        return {
            open: (target) => timeline.open(target),
            extend: (side) => timeline.extend(side),
            follow: (isAtEnd) => timeline.follow(isAtEnd),
            jump: (target) => timeline.jump(target),
            close() {
                isOpen = false;
                for (const unsubscribe of unsubscribes) unsubscribe();
                dispatch(timelineChanged([screenId, null]));
            },
        };
    },
);

/** Counts a conversation's messages as read, now and as they arrive. Returns a function that ends this. */
export const viewConversation = command(
    ({ account: { history, tasks } }, conversationId: string) => {
        const view = (id: null | string): void =>
            void history
                .view(id)
                .catch((error: unknown) => tasks.report(error));
        view(conversationId);
        return (): void => {
            if (history.viewing === conversationId) view(null);
        };
    },
);
