export type { AppDispatch, AppThunk } from "./command.ts";

export * from "./hooks.ts";
export * from "./launch.ts";
export type { RootState } from "./reducer.ts";
export * from "./store.ts";
export {
    type BiometricSlot,
    type Keystore,
    MAINNET,
    networkLink,
    networkSchema,
    noblePrimitives,
    type NodeCryptoApi,
    nodeCryptoPrimitives,
    type Notifier,
    type Platform,
    type Primitives,
    systemClock,
    withoutInvisibles,
} from "@ecmw/client";
