export * from "./deletionNotices.ts";
export { readLabel } from "./deviceLabel.ts";
export * from "./directory.ts";
export * from "./enrolment.ts";
export * from "./prekeys.ts";
export * from "./self.ts";
