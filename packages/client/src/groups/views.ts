import { MAX_OPEN_INVITES } from "@ecmw/wire/communities";

/** With its creator. Each invitee needs an open invite of their own, so all can be invited at once. */
export const MAX_GROUP_SIZE = MAX_OPEN_INVITES;

/** Someone whom this account invited to a group that it owns, and who has not joined. */
export interface InviteeView {
    chatKey: string;
    /** Why the direct message failed. */
    failure: null | string;
    groupId: string;
    state: "cancelling" | "expired" | "failed" | "invited" | "queued";
}

/** An invite to a group that this account is not in. */
export interface GroupRequestView {
    groupId: string;
    /** The chat key of whoever sent it. */
    inviter: string;
    /** The join waits for the server. */
    isAccepted: boolean;
    key: string;
    /** The inviter's word. The name that the owner signed shows after joining. */
    name: string;
    /** Why it cannot be used. */
    problem: null | string;
    receivedAt: number;
}
