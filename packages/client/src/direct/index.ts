export * from "./messenger.ts";
export { NOT_JOINED } from "./outboxItem.ts";
export { peerSessions, type PeerSessions } from "./sessions.ts";
export { wasDeliveredEarly } from "./sharedStates.ts";
