export * from "./files.ts";
export {
    type Attachment,
    attachmentOf,
    fileKind,
    safeFileName,
} from "./records.ts";
