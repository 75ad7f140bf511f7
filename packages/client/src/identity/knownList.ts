import { z } from "zod";

import { equalBytes } from "@ecmw/crypto";
import {
    type DeviceEntry,
    deviceListSchema,
    REMEMBERED_REMOVALS,
    removalMark,
    signedDeviceListSchema,
    VERSIONS_PER_DAY,
} from "@ecmw/wire/identity";

import { defineCollection } from "../core/database/index.ts";

/** More than one list can name, so that a single list cannot push the others out. */
const KEPT_REMOVALS = 4 * REMEMBERED_REMOVALS;

/** An account's list as this device believes it. `signed` may name devices and keys that the other fields leave out. */
const knownListSchema = deviceListSchema.extend({
    chatKey: z.string(),
    /** From every list that was seen, oldest first. */
    removed: z.array(z.string()),
    /** Devices for which `signed` has other keys than those first seen. */
    rekeyed: z.array(z.string()).optional(),
    signed: signedDeviceListSchema,
});
export type KnownList = z.infer<typeof knownListSchema>;

export const deviceLists = defineCollection({
    name: "deviceLists",
    schema: knownListSchema,
    resident: true,
    key: ({ chatKey }) => chatKey,
});

export type DeviceKeys = Omit<DeviceEntry, "label">;

export function isSameDevice(a: DeviceKeys, b: DeviceKeys): boolean {
    return (
        a.id === b.id &&
        equalBytes(a.signingKey, b.signingKey) &&
        equalBytes(a.exchangeKey, b.exchangeKey) &&
        equalBytes(a.transportKey, b.transportKey)
    );
}

/** The devices that are new on the list, or that it newly shows with other keys. */
export function newcomersOf(
    after: KnownList,
    before: KnownList,
): DeviceEntry[] {
    return after.devices.filter(
        ({ id }) =>
            !before.devices.some((device) => device.id === id) ||
            (after.rekeyed?.includes(id) && !before.rekeyed?.includes(id)),
    );
}

/**
 * Whether `seen` was built beside `known`, on a server that had lost the latest lists. A list that came before `known`
 * has no device that `known` neither lists nor names as removed. Another day's may be a deleted account's.
 */
function isForkOf(seen: KnownList, known: KnownList): boolean {
    const dayOf = ({ version }: KnownList): number =>
        Math.floor(version / VERSIONS_PER_DAY);
    return (
        dayOf(seen) === dayOf(known) &&
        seen.devices.some(
            ({ id }) =>
                !known.devices.some((device) => device.id === id) &&
                !known.removed.includes(removalMark(id)),
        )
    );
}

/**
 * Two lists of one account as one. The newer says who is on it, but a device that either names as removed stays off.
 * A device never changes its keys, so it keeps those that `known` has.
 */
export function mergeLists(
    known: KnownList | undefined,
    seen: KnownList,
    { followsForks }: { followsForks: boolean },
): KnownList {
    const isOlder =
        known &&
        known.version > seen.version &&
        !(followsForks && isForkOf(seen, known));
    const newer = isOlder ? known : seen;
    const marks = new Set([...(known?.removed ?? []), ...seen.removed]);
    const rekeyed = [...(newer.rekeyed ?? [])];
    const devices = newer.devices
        .filter(({ id }) => !marks.has(removalMark(id)))
        .map((entry) => {
            const first = known?.devices.find(({ id }) => id === entry.id);
            if (!first || isSameDevice(first, entry)) return entry;
            rekeyed.push(entry.id);
            return first;
        });
    return {
        ...newer,
        devices,
        removed: [...marks].slice(-KEPT_REMOVALS),
        ...(rekeyed.length > 0 && { rekeyed }),
    };
}
