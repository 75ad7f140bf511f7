import { z } from "zod";

import type { DeviceEntry } from "@ecmw/wire/identity";

import {
    derive,
    fromHex,
    openBox,
    pad,
    type Primitives,
    sealBox,
    unpad,
} from "@ecmw/crypto";
import { encode, tryDecode } from "@ecmw/wire";

import type { DeviceKeys } from "./knownList.ts";
import type { Self } from "./self.ts";

import { cleanName } from "../core/names.ts";

/** A later one cannot be shown. */
const LAST_DATE = 8.64e15;

const labelSchema = z.object({
    name: z.string(),
    pairedAt: z.number().min(0).max(LAST_DATE),
});
export type DeviceLabel = z.infer<typeof labelSchema>;

function labelKey(
    primitives: Primitives,
    accountSecret: Uint8Array,
): Uint8Array {
    return derive(primitives, accountSecret, "device label");
}

export function sealLabel(
    primitives: Primitives,
    accountSecret: Uint8Array,
    deviceId: string,
    label: DeviceLabel,
): Uint8Array {
    return sealBox(
        primitives,
        labelKey(primitives, accountSecret),
        pad(encode(label)),
        fromHex(deviceId),
    );
}

export function ownKeys({ device }: Pick<Self, "device">): DeviceKeys {
    return {
        id: device.id,
        signingKey: device.signing.publicKey,
        exchangeKey: device.exchange.publicKey,
        transportKey: device.transport.publicKey,
    };
}

export function ownEntry(
    primitives: Primitives,
    self: Self,
    deviceName: string,
): DeviceEntry {
    const { accountSecret, createdAt, device } = self;
    return {
        ...ownKeys(self),
        label: sealLabel(primitives, accountSecret, device.id, {
            name: cleanName(deviceName),
            pairedAt: createdAt,
        }),
    };
}

export function readLabel(
    primitives: Primitives,
    accountSecret: Uint8Array,
    { id, label }: DeviceEntry,
): DeviceLabel {
    const padded = openBox(
        primitives,
        labelKey(primitives, accountSecret),
        label,
        fromHex(id),
    );
    const bytes = padded && unpad(padded);
    const read = bytes && tryDecode(labelSchema, bytes);
    return {
        name: cleanName(read?.name ?? "") || "Unknown device",
        pairedAt: read?.pairedAt ?? 0,
    };
}
