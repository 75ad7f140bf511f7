export type { Account } from "./account.ts";
export * from "./client.ts";
export * from "./core/digits.ts";
export * from "./core/errors.ts";
export * from "./core/names.ts";
export * from "./core/platform.ts";
export * from "./core/serverUrl.ts";

export { fetchLink } from "./core/transport/index.ts";
export type { RecoveryPhrase, VaultState } from "./core/vault/index.ts";
export type { DeletionProgress } from "./privacy/index.ts";
export {
    noblePrimitives,
    type NodeCryptoApi,
    nodeCryptoPrimitives,
    type Primitives,
    withoutInvisibles,
} from "@ecmw/crypto";
export {
    normalizeWord,
    parseChatKey,
    parsePhrase,
} from "@ecmw/crypto/identity";
export { MINUTE, mutex, SECOND } from "@ecmw/wire";
export { MAINNET, networkSchema } from "@ecmw/wire/chain";
