export { inGroupWords } from "./api/groupWording.ts";
export * from "./api/input.ts";
export * from "./api/reports.ts";
export * from "./api/views.ts";
export * from "./communities.ts";
export type { Community } from "./community.ts";
export * from "./formats/inviteLink.ts";
export type { JoinRequests } from "./joinRequests.ts";
export { imitatedRole } from "./members/lookalikes.ts";
export { EVERYONE, memberTagOf } from "./members/names.ts";
export { verifiedMembers } from "./members/records.ts";
export type { Moderation } from "./moderationCommands.ts";
export {
    channelLevels,
    NotificationLevels,
} from "./posts/notificationLevels.ts";
export { lacksNews, postLogProgress } from "./posts/records.ts";
export { RingTags } from "./posts/ringTags.ts";
export { Reports } from "./reportCommands.ts";
export {
    conversationIdOf,
    splitConversationId,
} from "./state/conversationIds.ts";
export * from "./state/membershipHistory.ts";
export { CommunityPreferences } from "./state/preferences.ts";
export {
    communityStates,
    memberships,
    syncedMemberships,
} from "./state/records.ts";
export { leaveOrDelete } from "./transport/leave.ts";
export { QueryClient } from "./transport/queryClient.ts";
export { isFinal, isRejection } from "./transport/refusals.ts";
export type { CommunitiesDeps } from "./wiring.ts";
export { may, outranks, type Pace, PACES } from "@ecmw/wire/communities";
