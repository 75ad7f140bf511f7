export * from "./api/input.ts";
export * from "./api/views.ts";
export * from "./communities.ts";
export * from "./formats/inviteLink.ts";
export { imitatedRole } from "./members/lookalikes.ts";
export type { Moderation } from "./moderationCommands.ts";
export { CommunityPreferences } from "./state/preferences.ts";
export { may, outranks, type Role } from "@ecmw/wire/communities";
