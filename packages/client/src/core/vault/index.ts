export * from "./lockout.ts";
export * from "./passcode.ts";
export type { VaultRecord } from "./record.ts";
export { mnemonicSchema } from "./seed.ts";
export * from "./vault.ts";
export * from "./vaultSigner.ts";
