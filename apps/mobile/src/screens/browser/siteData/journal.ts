import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { eraseSiteData } from "./erase";

const KEY = "browser.siteData";
/** A page can embed any number of hosts. Past this many, everything is cleared instead. */
const MAX_ORIGINS = 500;

/**
 * The origins that have data in the WebView. It lies outside the vault, as that data does,
 * so that a launch after a kill can clear them before anyone unlocks.
 */
const journalSchema = z.object({
    version: z.literal(1),
    kept: z.array(z.url()),
    unwanted: z.array(z.url()),
    /** A site was open since the last clearing. */
    isUsed: z.boolean(),
});
type Journal = z.infer<typeof journalSchema>;

const EMPTY: Journal = { version: 1, kept: [], unwanted: [], isUsed: false };
const UNKNOWN: Journal = { ...EMPTY, isUsed: true };

let bookmarked = new Set<string>();
const recorded = new Set<string>();
let lastChange = Promise.resolve();

async function readJournal(): Promise<Journal> {
    const stored = await AsyncStorage.getItem(KEY);
    try {
        return stored === null
            ? EMPTY
            : journalSchema.parse(JSON.parse(stored));
    } catch {
        return UNKNOWN;
    }
}

/** Updates run one at a time. One that fails leaves the journal as it was, for the next clearing to try again. */
function updateJournal(
    edit: (journal: Journal) => Journal | Promise<Journal>,
): Promise<void> {
    const done = lastChange.then(async () => {
        const before = await readJournal();
        const after = await edit(before);
        if (after === before) return;
        await (after.isUsed || after.kept.length + after.unwanted.length > 0
            ? AsyncStorage.setItem(KEY, JSON.stringify(after))
            : AsyncStorage.removeItem(KEY));
    });
    lastChange = done.catch(() => undefined);
    return done;
}

function partitioned(
    journal: Journal,
    keptOrigins: Set<string>,
    added: string[] = [],
): Journal {
    const origins = [
        ...new Set([...journal.kept, ...journal.unwanted, ...added]),
    ];
    return {
        ...journal,
        kept: origins.filter((origin) => keptOrigins.has(origin)),
        unwanted: origins
            .filter((origin) => !keptOrigins.has(origin))
            .slice(0, MAX_ORIGINS),
    };
}

export function isBookmarked(url: string): boolean {
    return bookmarked.has(new URL(url).origin);
}

/** Resolves when the clearings that have begun are over. */
export function whenSiteDataCleared(): Promise<void> {
    return lastChange;
}

/** Call it with every URL that the WebView is seen to load. */
export function recordSiteVisit(url: string): void {
    if (!/^https?:/.test(url) || !URL.canParse(url)) return;
    const { origin } = new URL(url);
    if (recorded.has(origin) || recorded.size > MAX_ORIGINS * 2) return;
    recorded.add(origin);
    const keptOrigins = bookmarked;
    updateJournal((journal) =>
        partitioned({ ...journal, isUsed: true }, keptOrigins, [origin]),
    ).catch(() => recorded.delete(origin));
}

export function keepSiteData(bookmarkUrls: string[]): Promise<void> {
    const keptOrigins = new Set(bookmarkUrls.map((url) => new URL(url).origin));
    bookmarked = keptOrigins;
    return updateJournal((journal) => partitioned(journal, keptOrigins));
}

/** Clears every site but the bookmarked ones. */
export function clearSiteData(): Promise<void> {
    recorded.clear();
    return updateJournal(async (journal) => {
        const { isUsed, unwanted } = journal;
        if (!isUsed && unwanted.length === 0) return journal;
        const erase = (kept: string[]): Promise<Journal> =>
            eraseSiteData(unwanted, kept).then(() => ({ ...EMPTY, kept }));
        // Android refuses a host that it cannot parse. Then all site data is erased, so that none is left behind.
        return unwanted.length < MAX_ORIGINS
            ? erase(journal.kept).catch(() => erase([]))
            : erase([]);
    });
}
