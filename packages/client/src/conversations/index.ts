export * from "./amendments.ts";
export * from "./attachments/files.ts";
export {
    type Attachment,
    attachmentOf,
    fileKind,
    safeFileName,
} from "./attachments/records.ts";
export * from "./carrier.ts";
export * from "./chats.ts";
export * from "./content.ts";
export * from "./disappearing.ts";
export * from "./extras.ts";
export * from "./history.ts";
export * from "./preferences.ts";
export * from "./records.ts";
export { fold } from "./searchIndex.ts";
export * from "./timeline.ts";
