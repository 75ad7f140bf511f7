export type { AccountFacade } from "./facade/facade.ts";
export * from "./hooks.ts";
export * from "./launch.ts";
export * from "./store.ts";
export {
    type BiometricSlot,
    describeOutage,
    fetchLink,
    type Keystore,
    MAINNET,
    MINUTE,
    mutex,
    networkSchema,
    noblePrimitives,
    type NodeCryptoApi,
    nodeCryptoPrimitives,
    type Notifier,
    type Platform,
    type Primitives,
    SECOND,
    systemClock,
    withAsciiDigits,
    withoutInvisibles,
} from "@ecmw/client";
