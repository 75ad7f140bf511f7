import { base64 } from "@scure/base";

export const { decode: fromBase64, encode: toBase64 } = base64;
