import * as nodeCrypto from "node:crypto";

import { nodeCryptoPrimitives } from "@ecmw/crypto";

export type RandomBytes = (length: number) => Uint8Array;

/** For hashes and signatures. Random bytes come from the server's options. */
export const primitives = nodeCryptoPrimitives(nodeCrypto);
