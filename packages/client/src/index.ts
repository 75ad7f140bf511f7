export type { Account } from "./account.ts";
export * from "./client.ts";
export * from "./core/errors.ts";
export * from "./core/names.ts";
export * from "./core/platform.ts";

export { type Link, networkLink } from "./core/transport/index.ts";
export {
    noblePrimitives,
    type NodeCryptoApi,
    nodeCryptoPrimitives,
    type Primitives,
    withoutInvisibles,
} from "@ecmw/crypto";
export {
    ChatKeyError,
    normalizeWord,
    parseChatKey,
    parsePhrase,
    PhraseError,
    phraseOf,
} from "@ecmw/crypto/identity";
export { Refusal } from "@ecmw/wire";
export { MAINNET, type Network, networkSchema } from "@ecmw/wire/chain";
