import * as nodeCrypto from "node:crypto";

import { nodeCryptoPrimitives, type Primitives } from "@ecmw/crypto";

export const primitives = nodeCryptoPrimitives(nodeCrypto);
