import { createRequire } from "node:module";
import { expect, test } from "vitest";

test("the curve that is prepared is the one that ethers signs with", () => {
    const here = createRequire(import.meta.url);
    const ethers = createRequire(here.resolve("ethers"));
    expect(here.resolve("ethers-curves/secp256k1")).toBe(
        ethers.resolve("@noble/curves/secp256k1"),
    );
});
