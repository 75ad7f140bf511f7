import { derive, type Primitives } from "@ecmw/crypto";

import type { Transaction } from "../core/database/index.ts";
import type { Self } from "../identity/index.ts";

import { contactRecords } from "./records.ts";

/**
 * The pass that contacts are given now. It follows from who is blocked, so all devices arrive at the same one,
 * and nobody was ever given a pass that was made while they were blocked. A stranger never had one to take back.
 */
export function currentPass(
    primitives: Primitives,
    self: Pick<Self, "accountSecret" | "pass">,
    records: Pick<Transaction, "all">,
): Uint8Array {
    const revoked = records
        .all(contactRecords)
        .filter(({ accepted, blocked }) => accepted && blocked)
        .map(({ publicKey }) => publicKey)
        .sort();
    if (revoked.length === 0) return self.pass;
    return derive(
        primitives,
        self.accountSecret,
        "contact pass",
        revoked.join(),
    ).slice(0, self.pass.length);
}
