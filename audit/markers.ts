import { hash } from "node:crypto";

import { type Secret, secret } from "./search.ts";

function wordFor(what: string): string {
    return `zq${hash("sha256", what).slice(0, 14)}`;
}

/** Words that occur nowhere else, and that pass as a name, a channel or a host. */
export class Markers {
    readonly #made = new Map<string, Secret>();

    get all(): Secret[] {
        return [...this.#made.values()];
    }

    /** The same word each time for the same description. */
    readonly mark = (what: string, word: string = wordFor(what)): string => {
        this.#made.set(what, secret(what, word));
        return word;
    };
}
