import type { Transaction } from "../core/database/index.ts";
import type { Content } from "./content.ts";
import type { Message } from "./records.ts";

/** What takes content to the other people in one type of conversation. */
export interface Carrier {
    /** Stops sending a message that the person deleted. */
    cancel(tx: Transaction, message: Message): Promise<void> | void;
    /** Whether a new message is worth a notification. */
    mayNotify(message: Message): boolean;
    /** Who may change the conversation's timer. Without it, everyone in it may. */
    moderates?(conversationId: string, senderKey: string): boolean;
    /** The name that someone goes by in this conversation. */
    nameOf?(conversationId: string, senderKey: string): string | undefined;
    retry(tx: Transaction, message: Message): Promise<void> | void;
    /** Puts more of what it holds into the history, as a person opens or scrolls. Says whether older ones remain. */
    reveal?(conversationId: string, want: { older: boolean }): Promise<boolean>;
    /** Queues the content. It may throw to refuse, and then nothing is saved. */
    send(
        tx: Transaction,
        conversationId: string,
        content: Content,
    ): Promise<void> | void;
    titleOf?(conversationId: string): string | undefined;
}

/** Content whose author a carrier has verified. The author may be one of our own devices. */
export interface Arrival {
    content: Content;
    conversationId: string;
    senderKey: string;
}

export function contentOf({
    body,
    clock,
    data,
    id,
    kind,
    sentAt,
}: Message): Content {
    return { id, kind, clock, sentAt, body, data };
}
