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
    /** This author's posts get the crown. */
    ownerKey?: string | undefined;
    /** An author's present name, in place of the one that the carrier gave when the posts loaded. */
    nameOf?: ((chatKey: string) => string | undefined) | undefined;
    /** A tap on an author's avatar, to show their card. */
    onAuthorPress?: ((chatKey: string) => void) | undefined;
    /** Who to offer for what is typed after an @. Choosing one writes `@name `. */
    suggestMentions?:
        ((typed: string) => Mentionable[] | Promise<Mentionable[]>) | undefined;
    /** Such a post stands out. */
    mentionsMe?: ((message: Message) => boolean) | undefined;
}

export interface Mentionable {
    chatKey: string;
    name: string;
}

/** What goes inside the bubble, by message kind. Any other kind shows its body. */
export type MessageBodies = Partial<
    Record<string, ComponentType<{ message: Message; own: boolean }>>
>;
