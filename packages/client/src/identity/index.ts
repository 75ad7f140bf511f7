export * from "./deletionNotices.ts";
export { readLabel } from "./deviceLabel.ts";
export * from "./directory.ts";
export * from "./enrolment.ts";
export * from "./errors.ts";
export { deviceLists, type KnownList, newcomersOf } from "./knownList.ts";
export * from "./prekeys.ts";
export * from "./self.ts";
