import {
    attachmentOf,
    type Message,
    plainText,
    typeOf,
} from "@ecmw/store/chats";

import type { AttachOption, KindView, MessageView } from "./kindView";

import { copyAction } from "./copyAction";
import { AttachmentBody } from "./files/AttachmentBody";
import { PhotoViewer } from "./files/PhotoViewer";
import { KINDS } from "./kinds";
import { MessageText } from "./MessageText";

const PREVIEW_LENGTH = 240;

/** The attachment, if there is one, over the body. A kind that this release does not know looks like this too. */
const DEFAULT_VIEW: MessageView = {
    Body: AttachmentBody,
    Caption: MessageText,
    Viewer: PhotoViewer,
    hasContent: true,
    isWide: (message) => !!attachmentOf(message),
    menuActions: ({ message }) => [copyAction(message)],
    preview: plainText,
    searchText: plainText,
};

export function kindsIn(conversationId: string): KindView[] {
    return typeOf(conversationId) === "direct"
        ? KINDS.filter(({ channelOnly }) => !channelOnly)
        : KINDS.filter(({ directOnly }) => !directOnly);
}

export function viewOf({
    conversationId,
    kind,
}: Pick<Message, "conversationId" | "kind">): MessageView {
    const found = kindsIn(conversationId).find(({ name }) => name === kind);
    return { ...DEFAULT_VIEW, ...found?.message };
}

export function previewOf(
    message: Pick<Message, "body" | "conversationId" | "kind">,
): string {
    return viewOf(message).preview(message.body.slice(0, PREVIEW_LENGTH));
}

export function attachOptionsIn(conversationId: string): AttachOption[] {
    return kindsIn(conversationId).flatMap(({ attach }) => attach ?? []);
}
