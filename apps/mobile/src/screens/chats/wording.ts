import {
    fileKind,
    type Message,
    plainText,
    RETRACTED_KIND,
} from "@ecmw/store/chats";

/** Every photo is sent under this name, since a camera's own names tell the date and the make. */
export const PHOTO_NAME = "Photo.jpg";
export const RETRACTED = "This message was deleted.";

const SUMMARY_LENGTH = 240;

/** A message in one line. */
export function summarize({
    body,
    kind,
}: Pick<Message, "body" | "kind">): string {
    if (kind === RETRACTED_KIND) return RETRACTED;
    if (kind === fileKind.name && body === PHOTO_NAME) return "Photo";
    return plainText(body.slice(0, SUMMARY_LENGTH));
}
