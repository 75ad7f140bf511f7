import { toHex } from "@ecmw/crypto";
import { mutex } from "@ecmw/wire";
import { MEMBERS_PER_PAGE } from "@ecmw/wire/communities";

import type { ControlLogSync } from "../controlLog/sync.ts";
import type { Roster } from "./roster.ts";
import type { VerifiedMembers } from "./verifiedMembers.ts";

interface Deps {
    controlLog: ControlLogSync;
    members: VerifiedMembers;
    roster: Roster;
}

/** Keeps the members who are on screen up to date. After the first look, it fetches only the roster's changes. */
export class MemberRefresh {
    /** The members who were verified at `#version` of the roster or later. */
    readonly #current = new Set<string>();
    readonly #deps: Deps;
    readonly #mutex = mutex();
    #version = 0;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    refresh(keys: string[]): Promise<void> {
        return this.#mutex(async () => {
            const { members, roster } = this.#deps;
            const version = roster.summary?.version;
            if (version === undefined) return;
            if (version !== this.#version) await this.#forgetChanged(version);
            this.#version = version;
            const due = keys.filter((key) => !this.#current.has(key));
            await members.load();
            await members.verify(due);
            for (const key of due) this.#current.add(key);
        });
    }

    async #forgetChanged(version: number): Promise<void> {
        const after = this.#version;
        // A restored server goes back in its versions, and a long list of changes costs more than looking again.
        if (version < after || version - after >= MEMBERS_PER_PAGE)
            this.#current.clear();
        if (this.#current.size === 0) return;
        const [{ entries }] = await this.#deps.controlLog.ask("roster", () => ({
            after,
        }));
        for (const { key } of entries) this.#current.delete(toHex(key));
    }
}
