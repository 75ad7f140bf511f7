export * from "./contacts.ts";
export type { OwnProfile } from "./ownProfile.ts";
export * from "./pass.ts";
export * from "./records.ts";
