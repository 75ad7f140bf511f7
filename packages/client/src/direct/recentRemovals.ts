import { MINUTE } from "@ecmw/wire";
import { removalMark } from "@ecmw/wire/identity";

import type { Clock } from "../core/platform.ts";
import type { Directory } from "../identity/index.ts";
import type { PeerDevice } from "./sessions.ts";

/** Mail that a device sent before its removal may still be in our mailbox. */
export const DROPPED_DEVICE_GRACE = 10 * MINUTE;

/** Our own devices of whose removal this one has only just heard. It reads its list before the mail that was waiting. */
export class RecentRemovals {
    readonly #clock: Clock;
    /** By removal mark. */
    readonly #graceEnds = new Map<string, number>();
    readonly #ownKey: string;

    constructor(clock: Clock, directory: Directory, ownKey: string) {
        this.#clock = clock;
        this.#ownKey = ownKey;
        directory.onChange((_, after, before) => {
            if (after.chatKey !== ownKey || !before) return;
            for (const mark of after.removed)
                if (!before.removed.includes(mark))
                    this.#graceEnds.set(
                        mark,
                        clock.now() + DROPPED_DEVICE_GRACE,
                    );
        });
    }

    /** Until when the device is still heard. Null unless it was just removed. */
    heardUntil({ chatKey, deviceId }: PeerDevice): null | number {
        const end = this.#graceEnds.get(removalMark(deviceId)) ?? 0;
        return chatKey === this.#ownKey && end > this.#clock.now() ? end : null;
    }
}
