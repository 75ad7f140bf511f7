export * from "./guest.ts";
export { type Progress, receiveHistory } from "./historyTransfer.ts";
export * from "./host.ts";
export type { SealedLine } from "./line.ts";
export { enrolledTurn } from "./turns.ts";
