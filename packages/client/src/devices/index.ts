export * from "./backup/backups.ts";
export type { FileReader, FileWriter } from "./backup/file.ts";
export type { BackupOutcome } from "./backup/records.ts";
export * from "./copy/copies.ts";
export * from "./copy/offers.ts";
export * from "./devices.ts";
export * from "./installation.ts";
export * from "./pairing/guest.ts";
export * from "./pairing/host.ts";
