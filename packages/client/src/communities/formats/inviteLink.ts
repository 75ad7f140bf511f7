import { sha256 } from "@noble/hashes/sha2.js";
import { base64urlnopad } from "@scure/base";

import {
    concatBytes,
    equalBytes,
    fromHex,
    labelled,
    orNull,
    toHex,
    withoutInvisibles,
} from "@ecmw/crypto";

import { InputError } from "../../core/errors.ts";

const FORMAT = 1;
const ID_END = 1 + 16;
const SECRET_END = ID_END + 32;
const CHECK_BYTES = 4;
const LONGEST_TEXT = 10_000;
const START = /ecmw:\/\/join/i;
// It ends in a letter or digit, so that a sentence's punctuation is not taken for part of the link.
const LINK = /ecmw:\/\/join\/([\w-]+)\/?\?server=([\w%.~:/-]*[a-z\d])/i;
const LOOPBACK = /\/\/(?:127\.0\.0\.1|\[::1\])(?=[:/]|$)/;

export interface InviteLink {
    /** The fingerprint of the owner's key. */
    communityId: string;
    secret: Uint8Array;
}

function checksumOf(body: Uint8Array, server: string): Uint8Array {
    return sha256(labelled("invite link", body, server)).subarray(
        0,
        CHECK_BYTES,
    );
}

function canonical(server: string): string {
    return server.toLowerCase().replace(/\/+$/, "");
}

function isSameServer(...servers: [string, string]): boolean {
    const [a, b] = servers.map((server) =>
        canonical(server).replace(LOOPBACK, "//localhost"),
    );
    return a === b;
}

function findLink(text: string): null | { body: Uint8Array; server: string } {
    const [, code = "", address = ""] = LINK.exec(text) ?? [];
    const bytes = orNull(() => base64urlnopad.decode(code));
    const server = orNull(() => decodeURIComponent(address));
    if (!bytes || !server || !/^https?:\/\/\S{1,200}$/.test(server))
        return null;
    const body = bytes.subarray(0, -CHECK_BYTES);
    return equalBytes(bytes.subarray(-CHECK_BYTES), checksumOf(body, server))
        ? { body, server }
        : null;
}

export function formatInviteLink(
    { communityId, secret }: InviteLink,
    serverUrl: string,
): string {
    const server = canonical(serverUrl);
    const body = concatBytes(
        Uint8Array.of(FORMAT),
        fromHex(communityId),
        secret,
    );
    const code = base64urlnopad.encode(
        concatBytes(body, checksumOf(body, server)),
    );
    return `ecmw://join/${code}?server=${encodeURIComponent(server)}`;
}

/** Whether the text is meant as an invite, usable or not. */
export function isInviteLink(text: string): boolean {
    return START.test(text);
}

/** Finds the link in pasted text, even if a mail program has wrapped it. */
export function parseInviteLink(pasted: string, serverUrl: string): InviteLink {
    const text = withoutInvisibles(pasted.slice(0, LONGEST_TEXT));
    if (!isInviteLink(text))
        throw new InputError(
            "This is not an invite link. It should start with ecmw://join/.",
        );
    const pieces = text.slice(text.search(START)).split(/[\s>]+/, 8);
    const found = pieces
        .map((_, last) => findLink(pieces.slice(0, last + 1).join("")))
        .find((link) => link !== null);
    if (!found)
        throw new InputError(
            "This invite link is damaged or cut short. Copy the whole link again.",
        );
    const { body, server } = found;
    if (body[0] !== FORMAT || body.length !== SECRET_END)
        throw new InputError(
            "A newer version of the app made this invite. Update the app.",
        );
    if (!isSameServer(server, serverUrl))
        throw new InputError(
            `This invite is for another server, ${server}. This app uses ${canonical(serverUrl)}.`,
        );
    return {
        communityId: toHex(body.subarray(1, ID_END)),
        secret: body.slice(ID_END),
    };
}
