import { createHash } from "node:crypto";

/** The same primitives with repeatable "random" bytes, for fixed vectors. */
export function seeded(primitives, seed) {
    let calls = 0;
    return {
        ...primitives,
        randomBytes: (length) =>
            new Uint8Array(
                createHash("shake256", { outputLength: length })
                    .update(`${seed} ${calls++}`)
                    .digest(),
            ),
    };
}
