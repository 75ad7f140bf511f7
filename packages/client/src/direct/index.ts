export * from "./messenger.ts";
export { NOT_JOINED } from "./outboxItem.ts";
