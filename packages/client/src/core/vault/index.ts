export * from "./lockout.ts";
export * from "./passcode.ts";
export * from "./vault.ts";
export * from "./vaultSigner.ts";
