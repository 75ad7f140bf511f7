import { CLEARABLE_PATH } from "@ecmw/store/browser";

import { isBookmarked, recordSiteVisit, whenSiteDataCleared } from "./journal";

const GIVE_UP_MS = 5000;

const clearable = new Set<string>();
let wasTemporaryUsed = false;

function answersClearable(origin: string): Promise<boolean> {
    return new Promise((resolve) => {
        const image = document.createElement("img");
        image.crossOrigin = "anonymous";
        image.referrerPolicy = "no-referrer";
        image.addEventListener("load", () => resolve(true));
        image.addEventListener("error", () => resolve(false));
        setTimeout(() => resolve(false), GIVE_UP_MS);
        image.src = origin + CLEARABLE_PATH;
    });
}

/**
 * Which storage the web build's frame gives a site. Data cannot move between the two, so a site that can be cleared
 * gets the lasting kind from the start, as on a phone. The temporary kind ends with the app's page, and no sooner.
 */
export async function storageFor(
    url: string,
): Promise<"lasting" | "temporary"> {
    const { origin } = new URL(url);
    await whenSiteDataCleared();
    if (isBookmarked(url)) return "lasting";
    if (clearable.has(origin) || (await answersClearable(origin))) {
        clearable.add(origin);
        recordSiteVisit(origin);
        return "lasting";
    }
    wasTemporaryUsed = true;
    return "temporary";
}

export function hasTemporaryData(): boolean {
    return wasTemporaryUsed;
}
