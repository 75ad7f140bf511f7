import { fileKind, plainText } from "@ecmw/store/chats";

import type { KindView } from "../kindView";

import { chooseFile, choosePhoto, PHOTO_NAME } from "../files/pick";

export const fileView: KindView = {
    name: fileKind.name,
    message: {
        preview: (body) => (body === PHOTO_NAME ? "Photo" : plainText(body)),
    },
    attach: [
        { icon: "image-outline", label: "Photo", pick: choosePhoto },
        { icon: "document-outline", label: "File", pick: chooseFile },
    ],
};
