export { NOT_JOINED } from "./letters.ts";
export * from "./messenger.ts";
