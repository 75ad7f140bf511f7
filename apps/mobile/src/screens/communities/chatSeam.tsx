import type { ReactNode } from "react";

import type { ChannelParts } from "../chats/seams";

/** Undefined for a direct chat, and for a channel that is gone. */
export const useChannelParts: (
    conversationId: string,
) => ChannelParts | undefined = () => undefined;

/** Drawn under a message for each link in it. It fetches nothing, and is null unless the link is an invite. */
export const InviteCard: (props: { url: string }) => ReactNode = () => null;
