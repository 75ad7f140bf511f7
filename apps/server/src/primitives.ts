import * as nodeCrypto from "node:crypto";

import { nodeCryptoPrimitives } from "@ecmw/crypto";

export const primitives = nodeCryptoPrimitives(nodeCrypto);
