/** Remembers which signed requests were made. */
export interface Nonces {
    /** Nonces from before this time are forgotten, so nothing signed then can be accepted. */
    knownSince: number;
    /** False if it was spent before. */
    spend: (nonce: string, keepUntil: number) => boolean | Promise<boolean>;
}

/** For a server that is one process, which so writes nothing about a request to disk. */
export function noncesInMemory(now: () => number): Nonces {
    const spent = new Map<string, number>();
    return {
        knownSince: now(),
        spend(nonce, keepUntil) {
            for (const [old, until] of spent) {
                if (until >= now()) break;
                spent.delete(old);
            }
            if (spent.has(nonce)) return false;
            spent.set(nonce, keepUntil);
            return true;
        },
    };
}
