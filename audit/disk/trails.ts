/** The values by which the files name each person or member: an account's hash, a mailbox or a member key. */
export type Marks = { bytes: Uint8Array; owner: string }[];

/** One way to put a disk's contents in order. Each step is those who were written at one point. */
export type Trail = Set<string>[];

export interface Sighting {
    at: number;
    owner: string;
}

/** Every mark in these bytes, whether in a live row or not, in the order in which they lie. */
export function sightingsIn(bytes: Buffer, marks: Marks): Sighting[] {
    const sightings: Sighting[] = [];
    for (const { bytes: mark, owner } of marks)
        for (let at = -1; (at = bytes.indexOf(mark, at + 1)) >= 0;)
            sightings.push({ at, owner });
    return sightings.sort((a, b) => a.at - b.at);
}

export function trailOf(sightings: Sighting[]): Trail {
    return [...Map.groupBy(sightings, ({ at }) => at)]
        .sort(([a], [b]) => a - b)
        .map(([, step]) => new Set(step.map(({ owner }) => owner)));
}

export const pairName = (owners: Iterable<string>): string =>
    [...owners].sort().join(" and ");

/** The pairs that were most often written together or one right after the other. */
export function likeliestPairs(trail: Trail, count: number): string[] {
    const scores = new Map<string, number>();
    trail.forEach((step, index) => {
        const near =
            step.size === 1
                ? new Set([...step, ...(trail[index - 1] ?? [])])
                : step;
        if (near.size !== 2) return;
        const pair = pairName(near);
        scores.set(pair, (scores.get(pair) ?? 0) + 1);
    });
    return [...scores]
        .sort(([, a], [, b]) => b - a)
        .slice(0, count)
        .map(([pair]) => pair);
}
