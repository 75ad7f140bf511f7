import { SECOND } from "@ecmw/wire";

import type { Tasks } from "../core/tasks/index.ts";
import type { Directory } from "../identity/index.ts";
import type { SessionBuilder } from "./sessionBuilder.ts";

/** Half of what the server allows, and few enough at once that a typed message never waits long behind them. */
const DEVICES_PER_TURN = 5;
const TURN_MS = 5 * SECOND;

interface Deps {
    directory: Pick<Directory, "get">;
    sessionBuilder: Pick<SessionBuilder, "ensureSessions">;
    tasks: Tasks;
}

/** Starts the sessions that nobody is waiting for, a few at a time. */
export class PacedSessions {
    readonly #deps: Deps;
    readonly #queue = new Set<string>();
    /** The accounts of this turn, each with its number of devices. */
    readonly #turn = new Map<string, number>();

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** For when the connection ends, so that they do not pile up in the builder. They are asked for again afterwards. */
    clear(): void {
        this.#queue.clear();
    }

    ensureSessions(chatKey: string): void {
        if (this.#turn.has(chatKey)) {
            this.#deps.sessionBuilder.ensureSessions(chatKey);
            return;
        }
        this.#queue.add(chatKey);
        this.#fillTurn();
    }

    #fillTurn(): void {
        const { directory, sessionBuilder, tasks } = this.#deps;
        for (const chatKey of this.#queue) {
            const taken = [...this.#turn.values()].reduce((a, b) => a + b, 0);
            if (taken >= DEVICES_PER_TURN) return;
            if (this.#turn.size === 0)
                tasks.after(TURN_MS, () => {
                    this.#turn.clear();
                    this.#fillTurn();
                });
            this.#queue.delete(chatKey);
            this.#turn.set(
                chatKey,
                directory.get(chatKey)?.devices.length ?? 1,
            );
            sessionBuilder.ensureSessions(chatKey);
        }
    }
}
