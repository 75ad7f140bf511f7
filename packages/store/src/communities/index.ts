export * from "./members.ts";
export * from "./selectors.ts";
export { chooseCommunity } from "./slice.ts";
export { OfflineError } from "@ecmw/client";
export {
    type ChannelView,
    type CommunityChanges,
    type CommunityDetail,
    EVERYONE,
    type InvitePreview,
    type InviteView,
    isInviteLink,
    type JoinRequestView,
    type LogLine,
    type LogPage,
    MAX_COMMUNITY_NAME,
    MAX_DESCRIPTION,
    MAX_NOTE,
    MAX_RULES,
    may,
    type MemberView,
    MIN_COMMUNITY_NAME,
    type NotificationLevel,
    outranks,
    type Pace,
    PACES,
    parseChannelName,
    parseCommunityName,
    parseDescription,
    parseNote,
    parseRules,
    splitConversationId,
} from "@ecmw/client/communities";
