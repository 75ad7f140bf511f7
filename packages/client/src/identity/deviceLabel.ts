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

import type { Self } from "./self.ts";

import { cleanName } from "../core/names.ts";

const labelSchema = z.object({ name: z.string(), pairedAt: z.number() });
export type DeviceLabel = z.infer<typeof labelSchema>;

function labelKey(
    primitives: Primitives,
    accountSecret: Uint8Array,
): Uint8Array {
    return derive(primitives, accountSecret, "device label");
}

export function ownEntry(
    primitives: Primitives,
    self: Self,
    deviceName: string,
): DeviceEntry {
    const { exchange, id, signing, transport } = self.device;
    const label: DeviceLabel = {
        name: cleanName(deviceName),
        pairedAt: self.createdAt,
    };
    return {
        id,
        signingKey: signing.publicKey,
        exchangeKey: exchange.publicKey,
        transportKey: transport.publicKey,
        label: sealBox(
            primitives,
            labelKey(primitives, self.accountSecret),
            pad(encode(label)),
            fromHex(id),
        ),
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
    return (
        (bytes && tryDecode(labelSchema, bytes)) ?? {
            name: "Unknown device",
            pairedAt: 0,
        }
    );
}
