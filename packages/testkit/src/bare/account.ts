import { createECDH } from "node:crypto";

import type { Link } from "@ecmw/client";
import type { SendFrame } from "@ecmw/wire/relay";

import { systemClock, type TransportPlatform } from "@ecmw/client";
import {
    networkLink,
    type SocketCredentials,
} from "@ecmw/client/core/transport";
import {
    accountHash,
    type KeyPair,
    mailboxHash,
    passHash,
    signAsIdentity,
    signingPair,
    toHex,
} from "@ecmw/crypto";
import { encode } from "@ecmw/wire";
import {
    DEVICE_LIST_LABEL,
    type DeviceList,
    publishIdentity,
    type SignedDeviceList,
} from "@ecmw/wire/identity";

import { nodePrimitives as primitives } from "../primitives.ts";
import { randomBytes } from "../random.ts";
import { SignedHttp } from "./signedHttp.ts";

export interface BareDevice extends SocketCredentials {
    /** Signs as the device's account. */
    http: SignedHttp;
    pass: Uint8Array;
}

export function wiringOn(link: Link): TransportPlatform {
    return { clock: systemClock, link, primitives };
}

export function newChatKeys(): KeyPair {
    const secret = randomBytes(32);
    const curve = createECDH("secp256k1");
    curve.setPrivateKey(secret);
    return { publicKey: new Uint8Array(curve.getPublicKey()), secret };
}

export function signList(chat: KeyPair, body: Uint8Array): SignedDeviceList {
    const { secret } = chat;
    return {
        body,
        signature: signAsIdentity(primitives, secret, DEVICE_LIST_LABEL, body),
    };
}

/** Registers an account whose devices are only keys, and so cheap enough to have by the thousand. */
export async function enrolBare(
    serverUrl: string,
    count = 1,
    link = networkLink,
): Promise<BareDevice[]> {
    const chat = newChatKeys();
    const devices = Array.from({ length: count }, () => ({
        id: toHex(randomBytes(16)),
        keys: signingPair(primitives, randomBytes(32)),
    }));
    const list: DeviceList = {
        format: 1,
        version: 1,
        devices: devices.map(({ id, keys: { publicKey } }) => ({
            id,
            signingKey: publicKey,
            exchangeKey: publicKey,
            transportKey: publicKey,
            label: new Uint8Array(),
        })),
        removed: [],
    };
    const http = new SignedHttp(wiringOn(link), serverUrl, chat);
    const pass = randomBytes(16);
    await http.call(publishIdentity, {
        body: {
            list: signList(chat, encode(list)),
            replaces: null,
            passHash: passHash(primitives, pass),
            prekeys: null,
        },
        timeoutMs: 60_000,
    });
    const account = accountHash(primitives, chat.publicKey);
    return devices.map(({ id, keys }) => ({
        http,
        mailbox: mailboxHash(primitives, account, id),
        pass,
        transportSecret: keys.secret,
    }));
}

/** An envelope of noise from one of the device's contacts. */
export function mailFor(
    { mailbox, pass }: Pick<BareDevice, "mailbox" | "pass">,
    bytes: number,
): SendFrame {
    return {
        type: "send",
        id: toHex(randomBytes(8)),
        fromKey: randomBytes(32),
        ciphertext: randomBytes(bytes),
        kind: "message",
        toHash: mailbox,
        listVersion: Number.MAX_SAFE_INTEGER,
        pass,
    };
}
