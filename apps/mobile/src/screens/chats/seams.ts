import type { ComponentType, ReactNode } from "react";

import type { Message } from "@ecmw/store/chats";

import type { MenuAction } from "../../components";

/** What a community gives the conversation screen for one of its channels. */
export interface ChannelParts {
    title: string;
    subtitle?: string | undefined;
    /** Between Back and the title. */
    leading?: ReactNode;
    /** IconButtons in the header. */
    actions?: ReactNode;
    /** Under the header. Sheets can go here too. */
    banner?: ReactNode;
    /** Shown in place of the composer, when this person cannot post. */
    readOnlyReason?: string | undefined;
    /** Added to a message's long-press menu. */
    messageActions?: ((message: Message) => MenuAction[]) | undefined;
}

/** What goes inside the bubble, by message kind. Any other kind shows its body. */
export type MessageBodies = Partial<
    Record<string, ComponentType<{ message: Message; own: boolean }>>
>;
