import type { ComponentType } from "react";

import type { DraftFile } from "@ecmw/store/chats";
import type {
    AnnotationKind,
    Message,
    OutgoingFile,
    OutgoingMessage,
    Target,
} from "@ecmw/store/chats";

import type { IconName, MenuAction } from "../../components";

export type NameOf = (chatKey: string) => string;

/** What a bubble or a menu can ask of the conversation screen, which also shows any error. */
export interface MessageActions {
    annotate: <Value extends object>(
        message: Message,
        kind: AnnotationKind<Value>,
        value: ((own: Value | undefined) => Value) | Value,
    ) => void;
    edit: (message: Message) => void;
    jump: (target: Target) => void;
    openLink: (url: string) => void;
    reply: (message: Message) => void;
    retry: (message: Message) => void;
    showAuthor: (chatKey: string) => void;
    showMenu: (message: Message) => void;
    /** Opens the `Viewer` of the message's kind. */
    showViewer: (message: Message) => void;
}

export interface BodyProps {
    /** Its author is new to the community, or has been shut out of it. */
    hasPlainLinks?: boolean | undefined;
    message: Message;
    own: boolean;
    /** False in a stranger's request, where links are plain text and photos wait for a tap. */
    isTrusted: boolean;
}

export interface ViewerProps {
    message: Message;
    author: string;
    onClose: () => void;
}

export interface MenuContext {
    message: Message;
    own: boolean;
    /** This person can write here, and the message is not deleted. */
    mayRespond: boolean;
    nameOf: NameOf;
    actions: MessageActions;
    closeMenu: () => void;
}

export interface AttachFormProps {
    /** Sends as the composer does, so as a reply if one was begun. */
    send: (message: OutgoingMessage, file?: OutgoingFile) => Promise<void>;
    onClose: () => void;
}

/** An entry of the Attach menu. It opens either a system picker or a form of the kind's own. */
export type AttachOption = { icon: IconName; label: string } & (
    | { Form: ComponentType<AttachFormProps> }
    | { pick: () => Promise<DraftFile | undefined> }
);

/** How a message is drawn. A kind overrides only what differs from the defaults in viewOf.ts. */
export interface MessageView {
    /** Fills the bubble above the time stamp, as a photo or a payment does. */
    Body: ComponentType<BodyProps> | null;
    /** The text, which shares its last row with the time stamp. */
    Caption: ComponentType<BodyProps> | null;
    /** Opens over the conversation on `showViewer`. */
    Viewer: ComponentType<ViewerProps>;
    /** False for what a deletion leaves. It has no delivery state, and takes no reply or reaction. */
    hasContent: boolean;
    /** Whether the bubble has a fixed width, and not that of its text. */
    isWide: (message: Message) => boolean;
    /** The entries between Reply and Delete in the long-press menu. */
    menuActions: (context: MenuContext) => (false | MenuAction)[];
    /** One line, for lists, quotes and the menu. A list knows only the last message's body. */
    preview: (body: string) => string;
    /** What a search hit is cut from. */
    searchText: (body: string) => string;
}

/** What an annotation, such as a reaction, adds to messages of every kind. */
interface AnnotationView {
    /** Under the bubble. */
    Footer?: ComponentType<{ message: Message }>;
    /** Above the entries of the long-press menu. */
    MenuSection?: ComponentType<MenuContext>;
    menuActions?: MessageView["menuActions"];
}

/** All that the app knows of one kind. Each file in kinds/ exports one. */
export interface KindView {
    /** The kind's name in the client. */
    name: string;
    /** In a channel, such a message shows as the plain text of its body, and Attach does not offer it. */
    directOnly?: boolean;
    /** The same, in a direct chat. */
    channelOnly?: boolean;
    message?: Partial<MessageView>;
    annotation?: AnnotationView;
    attach?: AttachOption[];
}
