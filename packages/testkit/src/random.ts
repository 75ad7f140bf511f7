import * as nodeCrypto from "node:crypto";

import { randomUuid as uuidFrom } from "@ecmw/client/conversations";

type RandomBytes = (length: number) => Uint8Array;

/** What every test's seed starts from. */
export const SEED = Number(process.env["FUZZ_SEED"] ?? 1);

let seeded: RandomBytes | undefined;

function streamOf(seed: string | Uint8Array): RandomBytes {
    const key = nodeCrypto.hash("sha256", seed, "buffer");
    const cipher = nodeCrypto.createCipheriv(
        "aes-256-ctr",
        key,
        new Uint8Array(16),
    );
    return (length) => new Uint8Array(cipher.update(new Uint8Array(length)));
}

/** From now on, all of the testkit's randomness follows from this seed. Until the first call it is real. */
export function seedRandomness(seed: number | string): void {
    seeded = streamOf(String(seed));
}

export function randomBytes(length: number): Uint8Array {
    return seeded?.(length) ?? new Uint8Array(nodeCrypto.randomBytes(length));
}

export function randomUuid(): string {
    return uuidFrom({ randomBytes });
}

/** A separate stream for one phone or server, so that its draws do not shift another's. Undefined without a seed. */
export function forkRandomness(): RandomBytes | undefined {
    return seeded && streamOf(seeded(32));
}
