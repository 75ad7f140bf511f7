export * from "./commands.ts";
export * from "./markup.ts";
export * from "./mentions.ts";
export { getChat } from "./mirror.ts";
export * from "./rows.ts";
export * from "./search.ts";
export * from "./selectors.ts";
export type { ChangeState } from "./sendStates.ts";
export type { Chat, TimelineState } from "./slice.ts";
export * from "./timeline.ts";
export { parseChatKey, parseName, shortKey } from "@ecmw/client";
export {
    type AnnotationKind,
    assertFileFits,
    type Attachment,
    attachmentOf,
    countCharacters,
    MAX_BODY_CHARACTERS,
    mayStillEdit,
    type Message,
    messageKey,
    NEW_DEVICE,
    type OutgoingFile,
    type OutgoingMessage,
    quotedKeyOf,
    RETRACTED_KIND,
    SYSTEM_SENDER,
    type Target,
    TEXT_KIND,
    typeOf,
} from "@ecmw/client/conversations";
export * from "@ecmw/client/conversations/kinds";
