import { type ReactNode, useEffect, useState } from "react";

import { useAccount } from "@ecmw/store";
import { attachmentOf, type Chat } from "@ecmw/store/chats";

import { formatSize } from "../../../lib/format";
import { jpegUri } from "../../../lib/jpeg";
import { ComposerBanner } from "./ComposerBanner";

interface Props {
    conversationId: string;
    file: NonNullable<Chat["draftFile"]>;
    onRemove: () => void;
}

/** Change its key when the file changes. */
export function DraftFileBanner({
    conversationId,
    file,
    onRemove,
}: Props): ReactNode {
    const { drafts } = useAccount();
    const { photo, size = 0 } = attachmentOf(file) ?? {};
    const isPhoto = photo !== undefined;
    const [imageUri, setImageUri] = useState<string>();
    useEffect(() => {
        if (!isPhoto) return;
        // Without its preview the banner shows an icon.
        drafts.readFile(conversationId).then(
            (bytes) => setImageUri(bytes && jpegUri(bytes)),
            () => undefined,
        );
    }, [conversationId, drafts, isPhoto]);
    return (
        <ComposerBanner
            closeLabel="Remove attachment"
            detail={`${formatSize(size)} · ${file.note}`}
            icon="document-outline"
            imageUri={imageUri}
            onClose={onRemove}
            title={file.title}
        />
    );
}
