export function conversationIdOf(community: string, channel: string): string {
    return `${community}.${channel}`;
}

export function splitConversationId(conversationId: string): {
    channel: string;
    community: string;
} {
    const [community = "", channel = ""] = conversationId.split(".");
    return { channel, community };
}
