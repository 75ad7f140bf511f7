import { derive, equalBytes, type Primitives, toHex } from "@ecmw/crypto";
import { dayOf } from "@ecmw/wire";
import {
    type DeviceList,
    REMEMBERED_REMOVALS,
    removalMark,
    VERSIONS_PER_DAY,
} from "@ecmw/wire/identity";
import { readDeletionNotice } from "@ecmw/wire/privacy";

import type { AccountSocket } from "../core/transport/index.ts";

/** A list's version can be a year ahead, which would be more notices than the server takes. */
const MAX_USED_DAYS = 16;

interface Deps {
    accountSecret: Uint8Array;
    socket: AccountSocket;
    primitives: Primitives;
}

/** What a deleted account leaves on the server: secret values that only its own devices can look up or recognise. */
export class DeletionNotices {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** Contacts refuse a list older than one they hold, so an account that starts again must pass the deleted one's versions. */
    async firstUnusedDay(): Promise<number> {
        let day = dayOf(this.#deps.socket.serverNow());
        while (await this.#isOnServer(`day ${day}`)) day++;
        return day;
    }

    /** Tells a deletion on another device from a server that lost the account. */
    namesDevice(deviceId: string): Promise<boolean> {
        return this.#isOnServer(removalMark(deviceId));
    }

    /** One notice for each device, and one for each day whose list versions the account has used up. */
    toLeave(list: DeviceList | undefined, ownDeviceId: string): Uint8Array[] {
        const listed = (list?.devices ?? []).map(({ id }) => id);
        // A removed device may not have heard yet, and the list that would tell it is about to go.
        const marks = [
            ...[...new Set([ownDeviceId, ...listed])].map(removalMark),
            ...(list?.removed ?? []).slice(-REMEMBERED_REMOVALS),
        ];
        const today = dayOf(this.#deps.socket.serverNow());
        for (
            let day = today;
            day < today + MAX_USED_DAYS &&
            day * VERSIONS_PER_DAY < (list?.version ?? 0);
            day++
        )
            marks.push(`day ${day}`);
        return marks.map((mark) => this.#notice(mark));
    }

    async #isOnServer(mark: string): Promise<boolean> {
        const { socket, primitives } = this.#deps;
        const expected = this.#notice(mark);
        const { notice } = await socket.call(readDeletionNotice, {
            params: { name: toHex(primitives.sha256(expected)) },
        });
        return notice !== null && equalBytes(notice, expected);
    }

    #notice(mark: string): Uint8Array {
        const { accountSecret, primitives } = this.#deps;
        return derive(primitives, accountSecret, "deletion notice", mark);
    }
}
