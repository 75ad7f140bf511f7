import type { Timeline } from "@ecmw/client/conversations";

import { contactRecords, profiles } from "@ecmw/client/contacts";

import { command } from "../command.ts";
import { batched } from "./batched.ts";
import { type ShownTimeline, timelineChanged } from "./slice.ts";

export type TimelineControls = Pick<
    Timeline,
    "close" | "extend" | "follow" | "jump" | "open"
>;

/** Keeps a stretch of a conversation in the state, under the screen's id, until it is closed. */
export const showTimeline = command(
    (
        { account, dispatch },
        screenId: string,
        conversationId: string,
    ): TimelineControls => {
        const { chats, db } = account;
        const timeline = account.timeline(conversationId);
        let isOpen = true;
        const show = batched(account, async () => {
            const view = await timeline.view();
            const names: ShownTimeline["names"] = {};
            for (const one of [...view.messages, ...Object.values(view.quoted)])
                if (one)
                    names[one.senderKey] ??= chats.nameOf(
                        conversationId,
                        one.senderKey,
                    );
            if (isOpen && view.anchor.count > 0)
                dispatch(timelineChanged([screenId, { ...view, names }]));
        });
        timeline.on("change", show);
        const stops = [
            timeline.close,
            db.watch(contactRecords, show),
            db.watch(profiles, show),
        ];
        return {
            open: (target) => timeline.open(target),
            extend: (side) => timeline.extend(side),
            follow: (isAtEnd) => timeline.follow(isAtEnd),
            jump: (target) => timeline.jump(target),
            close() {
                isOpen = false;
                for (const stop of stops) stop();
                dispatch(timelineChanged([screenId, null]));
            },
        };
    },
);

/** Counts a conversation's messages as read, now and as they arrive. Gives how to stop. */
export const readConversation = command(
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
