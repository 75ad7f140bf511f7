import { type Primitives, signAsIdentity } from "@ecmw/crypto";
import { encode } from "@ecmw/wire";
import {
    DEVICE_LIST_LABEL,
    type DeviceEntry,
    type DeviceList,
    REMEMBERED_REMOVALS,
    removalMark,
    VERSIONS_PER_DAY,
} from "@ecmw/wire/identity";

import type { KnownList } from "./knownList.ts";
import type { Self } from "./self.ts";

interface Succession {
    day: number;
    devices: DeviceEntry[];
    known: KnownList | undefined;
    served: KnownList | null;
}

/** The devices on the server's list that are known to have been removed. */
export function revivedIn(
    served: KnownList | null,
    known: KnownList | undefined,
): string[] {
    return (served?.devices ?? [])
        .map(({ id }) => id)
        .filter((id) => known?.removed.includes(removalMark(id)));
}

/** Signs the list that follows the known one. It names as removed whoever is no longer among the devices. */
export function signNextList(
    primitives: Primitives,
    { chat, chatKey }: Pick<Self, "chat" | "chatKey">,
    { day, devices, known, served }: Succession,
): KnownList {
    const dropped = (known?.devices ?? [])
        .map(({ id }) => id)
        .filter((id) => !devices.some((device) => device.id === id));
    const latest = [...revivedIn(served, known), ...dropped].map(removalMark);
    // After a list with an impossible version, contacts may hold any of today's.
    const firstDay = known?.version === 0 ? day + 1 : day;
    const list: DeviceList = {
        format: 1,
        version: Math.max(
            (known?.version ?? 0) + 1,
            firstDay * VERSIONS_PER_DAY,
        ),
        devices,
        removed: (known?.removed ?? [])
            .filter((mark) => !latest.includes(mark))
            .concat(latest)
            .slice(-REMEMBERED_REMOVALS),
    };
    const body = encode(list);
    const signature = signAsIdentity(
        primitives,
        chat.secret,
        DEVICE_LIST_LABEL,
        body,
    );
    return { ...list, chatKey, signed: { body, signature } };
}
