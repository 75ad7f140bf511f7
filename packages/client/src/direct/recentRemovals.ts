import { LRUCache } from "lru-cache";

import { MINUTE } from "@ecmw/wire";
import { removalMark } from "@ecmw/wire/identity";

import type { Clock } from "../core/platform.ts";
import type { Directory } from "../identity/index.ts";
import type { Budgets } from "./budgets.ts";
import type { PeerDevice } from "./sessions.ts";

/** Mail that a device sent before its removal may still be in our mailbox. */
export const DROPPED_DEVICE_GRACE = 10 * MINUTE;

/** Devices, ours or a contact's, of whose removal this one has only just heard. A list can overtake the mail that was waiting. */
export class RecentRemovals {
    readonly #clock: Clock;
    /** By removal mark and chat key. */
    readonly #graceEnds = new LRUCache<string, number>({ max: 1024 });

    constructor(budgets: Budgets, clock: Clock, directory: Directory) {
        this.#clock = clock;
        directory.onChange((tx, { chatKey, removed }, before) => {
            if (!before || !budgets.isContact(tx, chatKey)) return;
            const end = clock.now() + DROPPED_DEVICE_GRACE;
            for (const mark of removed)
                if (!before.removed.includes(mark))
                    this.#graceEnds.set(mark + chatKey, end);
        });
    }

    /** Until when the device is still heard. Null unless it was just removed. */
    heardUntil({ chatKey, deviceId }: PeerDevice): null | number {
        const end = this.#graceEnds.get(removalMark(deviceId) + chatKey) ?? 0;
        return end > this.#clock.now() ? end : null;
    }
}
