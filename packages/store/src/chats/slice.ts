import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { MemberView } from "@ecmw/client/communities";
import type { Relation } from "@ecmw/client/contacts";
import type { Conversation, TimelineView } from "@ecmw/client/conversations";

import type { SendStates } from "./sendStates.ts";

/** A direct chat or a channel, with this person's settings for it. */
export interface Chat extends Pick<
    Conversation,
    "id" | "last" | "unreadCount"
> {
    title: string;
    /** When its last message arrived, or else when it started. Null keeps it out of the list. */
    activeAt: null | number;
    draft: string;
    /** `data` is read with `attachmentOf`. */
    draftFile: null | { data: string; note: string; title: string };
    muted: boolean;
    timerSeconds: number;
    sendStates: SendStates;
    relation: Relation;
    nickname: string;
    /** The name that the other person chose. */
    ownName: string;
    shareAddress: boolean;
}

export interface TimelineState extends TimelineView {
    /** The authors' names, by chat key. */
    names: Partial<Record<string, string>>;
    /** The same authors, in a channel. */
    members: Partial<Record<string, MemberView>>;
}

type ByKey<Value> = Partial<Record<string, Value>>;

export interface ChatsState {
    byId: ByKey<Chat>;
    /** By the id of the screen that has it open. */
    timelines: ByKey<TimelineState>;
    /** The progress of each upload or download, from 0 to 1, by its message's key. */
    transfers: ByKey<number>;
}

const initialState: ChatsState = { byId: {}, timelines: {}, transfers: {} };

type EntryAction<Value> = PayloadAction<[key: string, value: null | Value]>;

function withEntry<Value>(
    table: ByKey<Value>,
    { payload: [key, value] }: EntryAction<Value>,
): ByKey<Value> {
    const { [key]: before, ...others } = table;
    return value === null ? others : { ...others, [key]: value };
}

export const chatsSlice = createSlice({
    name: "chats",
    initialState,
    reducers: {
        chatsChanged(state, { payload }: PayloadAction<Chat[]>) {
            for (const chat of payload) state.byId[chat.id] = chat;
        },
        timelineChanged(state, entry: EntryAction<TimelineState>) {
            state.timelines = withEntry(state.timelines, entry);
        },
        transferChanged(state, entry: EntryAction<number>) {
            state.transfers = withEntry(state.transfers, entry);
        },
    },
});

export const { chatsChanged, timelineChanged, transferChanged } =
    chatsSlice.actions;
