import QuickCrypto from "react-native-quick-crypto";

import {
    type NodeCryptoApi,
    nodeCryptoPrimitives,
    type Primitives,
} from "@ecmw/store";

export const primitives: Primitives = nodeCryptoPrimitives(
    QuickCrypto as unknown as NodeCryptoApi,
);
