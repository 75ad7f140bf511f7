import type { ReactNode } from "react";

import type { MessageBodies } from "../chats/seams";

/** In the header of a direct chat with an accepted contact. */
export const SendAssetButton: (props: {
    contactKey: string;
}) => ReactNode = () => null;

export const walletMessageBodies: MessageBodies = {};
