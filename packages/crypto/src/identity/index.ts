export * from "./addressProof.ts";
export * from "./chatKey.ts";
export * from "./keys.ts";
export * from "./phrase.ts";
export * from "./safetyNumber.ts";
export * from "./walletCurve.ts";
export { PHRASE_LANGUAGES } from "./wordlists.ts";
