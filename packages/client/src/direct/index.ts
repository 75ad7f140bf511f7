export * from "./messenger.ts";
export { NOT_JOINED } from "./outboxItem.ts";
export { wasDeliveredEarly } from "./sharedStates.ts";
