import type { Deed } from "@ecmw/wire/communities";

import { toHex } from "@ecmw/crypto";

import type { Transaction } from "../../core/database/index.ts";
import type { VerifiedRecords } from "../controlLog/verifier.ts";
import type { VerifiedAct } from "../state/standingActs.ts";

import { logEntries, type LogEntry } from "./records.ts";

function concernedIn(deed: Deed): string | undefined {
    if (deed.type === "pin") return deed.author;
    return "member" in deed ? deed.member : undefined;
}

export function logAct(
    tx: Transaction,
    community: string,
    { by, deed, details, seq, tag }: VerifiedAct,
): void {
    const member = concernedIn(deed);
    const entry = {
        community,
        order: 2 * seq,
        at: details.at,
        by,
        member,
        channel: details.post?.channel,
        ...(deed.type === "slow" && {
            channel: deed.channel,
            seconds: deed.seconds,
        }),
    };
    if (details.purges)
        tx.put(logEntries, { ...entry, id: `${tag} purge`, what: "purge" });
    if (!details.purges || deed.type !== "erase")
        tx.put(logEntries, { ...entry, id: tag, what: deed.type });
}

/** Logs what the owner's records did to members. */
export function logRecords(
    tx: Transaction,
    { records, state }: VerifiedRecords,
): void {
    for (const { action, epoch, lastPost, privatePart, seq } of records) {
        const log = (what: LogEntry["what"], member: string): void =>
            tx.put(logEntries, {
                community: state.id,
                id: `${String(seq).padStart(10, "0")} ${what} ${member}`,
                order: 2 * lastPost.seq + 1,
                at: privatePart.signedAt,
                by: toHex(state.ownerKey),
                what,
                member,
            });
        if (action.type === "appoint" || action.type === "unban")
            log(action.type, toHex(action.key));
        if (action.type !== "rotate") continue;
        for (const key of action.banned) log("remove", toHex(key));
        for (const term of state.terms)
            if (term.endEpoch === epoch) log("dismiss", term.key);
    }
}
