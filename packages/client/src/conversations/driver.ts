import type { Transaction } from "../core/database/index.ts";
import type { Content } from "./content.ts";
import type { Message } from "./records.ts";

/** Sends the messages of one type of conversation: direct chats, or channels. */
export interface ConversationDriver {
    /** Fetches more of a conversation as it is opened or scrolled. Resolves to whether older messages remain. */
    backfill?(
        conversationId: string,
        want: { older: boolean },
    ): Promise<boolean>;
    /** Stops sending a message that the person deleted. */
    cancel(tx: Transaction, message: Message): Promise<void> | void;
    /** Whether this person's stored messages and reactions are kept off the screen. */
    hides?(conversationId: string, senderKey: string): boolean;
    /** False of a conversation that only a stranger has begun. */
    isKnown(
        records: Pick<Transaction, "peek">,
        conversationId: string,
    ): boolean;
    /** Who may change the conversation's timer. Without it, everyone in it may. */
    moderates?(conversationId: string, senderKey: string): boolean;
    /** The name that someone goes by in this conversation. */
    nameOf(conversationId: string, senderKey: string): string;
    /** Fetches what has changed about these people, whose names are on screen. */
    refreshNames?(conversationId: string, senderKeys: string[]): Promise<void>;
    /** Queues the content. It may throw to refuse, and then nothing is saved. */
    send(
        tx: Transaction,
        conversationId: string,
        content: Content,
    ): Promise<void> | void;
    titleOf(conversationId: string): string;
    /** Ids of what was written here, and has yet to reach that other device of ours. */
    unknownTo?(
        tx: Transaction,
        deviceId: string,
        conversationId: string,
    ): string[];
}

/** Content whose author a driver has verified. The author may be one of our own devices. */
export interface Arrival {
    content: Content;
    conversationId: string;
    /** The device that sent it, where the driver knows. */
    deviceId?: string;
    /** Written on this device just now. */
    isLocal?: boolean;
    /** A post's place in its channel, which orders it instead of its author's clock. */
    place?: number;
    senderKey: string;
    /** How long a disappearing post has left, if its time began before it arrived. */
    timeLeft?: number | undefined;
}
