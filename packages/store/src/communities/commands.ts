import type {
    ChannelFields,
    ChannelView,
    CommunityFields,
    InviteTerms,
} from "@ecmw/client/communities";
import type { MessageRef } from "@ecmw/client/conversations";

import { command } from "../command.ts";

/** Gives the community's id. */
export const createCommunity = command(
    async ({ account }, fields: CommunityFields) =>
        (await account.communities.create(fields)).id,
);
export const editCommunity = command(
    ({ account }, id: string, fields: Partial<CommunityFields>) =>
        account.communities.edit(id, fields),
);
export const deleteCommunity = command(({ account }, id: string) =>
    account.communities.delete(id),
);
export const leaveCommunity = command(({ account }, id: string) =>
    account.communities.leave(id),
);
export const muteCommunity = command(
    ({ account }, id: string, muted: boolean) =>
        account.communities.setMuted(id, muted),
);
export const dismissWrite = command(({ account }, writeId: string) =>
    account.communities.dismiss(writeId),
);

export const addChannel = command(
    ({ account }, communityId: string, fields: ChannelFields) =>
        account.communities.addChannel(communityId, fields),
);
export const editChannel = command(
    ({ account }, { communityId, id }: ChannelView, fields: ChannelFields) =>
        account.communities.editChannel(communityId, id, fields),
);
export const deleteChannel = command(
    ({ account }, { communityId, id }: ChannelView) =>
        account.communities.deleteChannel(communityId, id),
);

export const createInvite = command(
    ({ account }, communityId: string, terms?: InviteTerms) =>
        account.communities.createInvite(communityId, terms),
);
/** Makes one on the usual terms, unless one is open. */
export const ensureInvite = command(
    async ({ account: { communities } }, communityId: string) => {
        if (communities.detail(communityId)?.invites.length === 0)
            await communities.createInvite(communityId);
    },
);
export const revokeInvite = command(
    ({ account }, communityId: string, inviteKey: string) =>
        account.communities.revokeInvite(communityId, inviteKey),
);
export const previewInvite = command(({ account }, link: string) =>
    account.communities.preview(link),
);
/** Gives the community's id. */
export const joinCommunity = command(
    async ({ account }, link: string) =>
        (await account.communities.join(link)).id,
);

export const removeMember = command(
    ({ account }, communityId: string, memberKey: string) =>
        account.communities.removeMember(communityId, memberKey),
);
export const unbanMember = command(
    ({ account }, communityId: string, memberKey: string) =>
        account.communities.unban(communityId, memberKey),
);

export const deletePost = command(({ account }, ref: MessageRef) =>
    account.communities.deletePost(ref),
);
export const getAuthor = command(
    ({ account }, conversationId: string, chatKey: string) =>
        account.communities.author(conversationId, chatKey),
);
export const mentionsMe = command(({ account }, body: string) =>
    account.communities.mentionsMe(body),
);
