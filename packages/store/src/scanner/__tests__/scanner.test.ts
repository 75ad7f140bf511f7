import { expect, test } from "vitest";

import { formatPairingCode } from "@ecmw/crypto/pairing";
import { nodePrimitives } from "@ecmw/testkit";
import { photographQrCode } from "@ecmw/testkit/stills";

import { formatInviteLink } from "../../../../client/src/communities/formats/inviteLink.ts";
import { findQrCode, sizeToScan } from "../index.ts";

const secret = nodePrimitives.sha256(Uint8Array.of(1));
const hex = Buffer.from(secret).toString("hex");
const address = `0x${hex.slice(0, 40)}`;

const CODES = {
    "chat key": `0x04${hex}${hex}`,
    "invite link": formatInviteLink(
        { communityId: hex.slice(0, 32), secret },
        "https://messenger.a-long-name-for-a-server.example.org:8443/ecmw",
    ),
    "pairing code": formatPairingCode(nodePrimitives, {
        commitment: secret.subarray(16),
        secret: secret.subarray(0, 16),
    }),
    "token request": `ethereum:${address}@11155111/transfer?address=${address}&uint256=${10n ** 30n}`,
};

test.each(Object.entries(CODES))(
    "the %s is read from a turned, blurred and noisy still",
    async (_, code) => {
        for (const turn of [12, 100])
            expect(await findQrCode(photographQrCode(code, { turn }))).toBe(
                code,
            );
    },
);

test("alpha may come first, as it can on iOS", async () => {
    const still = photographQrCode(CODES["chat key"]);
    still.data.copyWithin(1, 0)[0] = 255;
    expect(await findQrCode(still)).toBe(CODES["chat key"]);
});

test("a still without a code gives nothing", async () =>
    expect(await findQrCode(photographQrCode(null))).toBeUndefined());

test("a camera's picture shrinks to the size of these stills, and a small one stays", () => {
    const { height, width } = photographQrCode(null);
    expect(sizeToScan({ height: 4032, width: 3024 })).toEqual({
        height,
        width,
    });
    const small = { height: 240, width: 320 };
    expect(sizeToScan(small)).toEqual(small);
});
