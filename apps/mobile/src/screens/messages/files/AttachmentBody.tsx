import { type ReactNode, useMemo } from "react";

import { attachmentOf } from "@ecmw/store/chats";

import type { BodyProps } from "../kindView";

import { FileBody } from "./FileBody";
import { PhotoBody } from "./PhotoBody";

export function AttachmentBody({ isTrusted, message }: BodyProps): ReactNode {
    const attachment = useMemo(() => attachmentOf(message), [message]);
    if (!attachment) return null;
    return attachment.photo ? (
        <PhotoBody
            isTrusted={isTrusted}
            message={message}
            shape={attachment.photo}
            size={attachment.size}
        />
    ) : (
        <FileBody attachment={attachment} message={message} />
    );
}
