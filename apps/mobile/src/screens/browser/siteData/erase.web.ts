import { FORGET_PATH } from "@ecmw/store/browser";

const GIVE_UP_MS = 3000;

export const SITE_DATA_NOTE =
    "Closing a site clears its data, unless it is bookmarked. The web build can do this only for a site that shows the wallet. Any other keeps its data, and loses it once when you bookmark it.";

function loadUnseen(url: string, credentialless: boolean): Promise<void> {
    const frame = document.createElement("iframe");
    frame.hidden = true;
    frame.referrerPolicy = "no-referrer";
    frame.setAttribute("sandbox", "allow-same-origin");
    frame.toggleAttribute("credentialless", credentialless);
    frame.src = url;
    return new Promise<void>((resolve) => {
        frame.addEventListener("load", () => resolve());
        setTimeout(resolve, GIVE_UP_MS);
        document.body.append(frame);
    }).then(() => frame.remove());
}

/** A page cannot clear another origin. These sites inserted the provider, so their servers do it when asked. */
export async function eraseSiteData(forget: string[]): Promise<void> {
    await Promise.all(
        forget.flatMap((origin) => [
            loadUnseen(origin + FORGET_PATH, true),
            loadUnseen(origin + FORGET_PATH, false),
        ]),
    );
}
