export * from "./contacts.ts";
export {
    type OwnProfile,
    receiptedProfiles,
    sentProfiles,
} from "./ownProfile.ts";
export * from "./pass.ts";
export * from "./records.ts";
