export * from "./commands.ts";
export * from "./markup.ts";
export * from "./mentions.ts";
export { getChat } from "./mirror.ts";
export * from "./rows.ts";
export * from "./search.ts";
export * from "./selectors.ts";
export type { Chat, TimelineState } from "./slice.ts";
export * from "./timeline.ts";
export { parseName, shortKey } from "@ecmw/client";
export {
    describeTimer,
    isEmoji,
    quotedKeyOf,
    reactionKind,
    type Target,
} from "@ecmw/client/conversations";
export {
    assertFileFits,
    type Attachment,
    attachmentOf,
    fileKind,
    type OutgoingFile,
} from "@ecmw/client/conversations";
export {
    countCharacters,
    MAX_BODY_CHARACTERS,
    type Message,
    messageKey,
    RETRACTED_KIND,
    SYSTEM_SENDER,
    TEXT_KIND,
    typeOf,
} from "@ecmw/client/conversations";
