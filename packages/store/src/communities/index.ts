export * from "./members.ts";
export * from "./selectors.ts";
export { chooseCommunity } from "./slice.ts";
export { OfflineError } from "@ecmw/client";
export {
    type ChannelView,
    type CommunityDetail,
    type CommunityFields,
    type InvitePreview,
    type InviteView,
    isInviteLink,
    MAX_COMMUNITY_NAME,
    MAX_DESCRIPTION,
    may,
    type MemberView,
    MIN_COMMUNITY_NAME,
    outranks,
    parseChannelName,
    parseCommunityName,
    parseDescription,
} from "@ecmw/client/communities";
