import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Relation } from "@ecmw/client/contacts";
import type { Conversation, TimelineView } from "@ecmw/client/conversations";

/** A direct chat or a channel, with what this person has decided about it. */
export interface Chat extends Pick<
    Conversation,
    "id" | "last" | "unreadCount"
> {
    title: string;
    /** When it was last written in, or else begun. Null keeps it out of the list. */
    activeAt: null | number;
    draft: string;
    muted: boolean;
    timerSeconds: number;
    relation: Relation;
    nickname: string;
    /** The name that the other person chose. */
    ownName: string;
    shareAddress: boolean;
}

export interface ShownTimeline extends TimelineView {
    /** Of the authors in it, by chat key. */
    names: Partial<Record<string, string>>;
}

type Table<Value> = Partial<Record<string, Value>>;

export interface ChatsState {
    byId: Table<Chat>;
    /** By the screen that shows it. */
    timelines: Table<ShownTimeline>;
    /** How much of a file has been moved, by its message's key. */
    transfers: Table<number>;
}

const initialState: ChatsState = { byId: {}, timelines: {}, transfers: {} };

type Entry<Value> = PayloadAction<[key: string, value: null | Value]>;

function withEntry<Value>(
    table: Table<Value>,
    { payload: [key, value] }: Entry<Value>,
): Table<Value> {
    const { [key]: before, ...others } = table;
    return value === null ? others : { ...others, [key]: value };
}

const slice = createSlice({
    name: "chats",
    initialState,
    reducers: {
        chatsChanged(state, { payload }: PayloadAction<Chat[]>) {
            for (const chat of payload) state.byId[chat.id] = chat;
        },
        timelineChanged(state, entry: Entry<ShownTimeline>) {
            state.timelines = withEntry(state.timelines, entry);
        },
        transferChanged(state, entry: Entry<number>) {
            state.transfers = withEntry(state.transfers, entry);
        },
    },
});

export const { chatsChanged, timelineChanged, transferChanged } = slice.actions;

export const reducers = { chats: slice.reducer };
