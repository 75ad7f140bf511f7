import * as fc from "fast-check";
import { expect, test } from "vitest";

import { openFilePart, sealFilePart } from "@ecmw/crypto/blobs";
import {
    formatChatKey,
    parseChatKey,
    parsePhrase,
} from "@ecmw/crypto/identity";
import {
    formatPairingCode,
    offerPairing,
    parsePairingCode,
    requestPairing,
} from "@ecmw/crypto/pairing";
import { NO_CHAIN, nodePrimitives as primitives } from "@ecmw/testkit";
import { newChatKeys } from "@ecmw/testkit/bare";
import {
    cheaply,
    fuzz,
    mutatedBytes,
    mutatedPack,
    mutatedText,
    mutatedValue,
    unlessRefused,
} from "@ecmw/testkit/fuzz";

import {
    CONTEXT,
    DOLLAR,
    permit,
    PHRASE,
    signIn,
    STRANGER,
} from "../browser/__tests__/samples.ts";
import { parseWebAddress } from "../browser/address.ts";
import { describeCall } from "../browser/decode/call.ts";
import { decodeMessage } from "../browser/decode/message.ts";
import { decodeTypedData } from "../browser/decode/typedData.ts";
import { readPageMessage } from "../browser/pageMessage.ts";
import { safeFileName } from "../conversations/index.ts";
import { parseName } from "../core/names.ts";
import { parsePasscode } from "../core/vault/passcode.ts";
import { parseRecord } from "../core/vault/record.ts";
import { parseAddress } from "../wallet/input/address.ts";
import { parseAmount } from "../wallet/input/amount.ts";
import {
    parseCardExpiry,
    parseCardNumber,
    parseSecurityCode,
} from "../wallet/input/card.ts";
import { parsePayee } from "../wallet/input/paymentLink.ts";
import { parseSlippage } from "../wallet/trade/swaps.ts";

const offer = offerPairing(primitives);
const PAGE_REQUEST = {
    ecmw: 1,
    page: "a",
    type: "request",
    id: 1,
    method: "eth_chainId",
    params: [],
};

test.each([
    ["a recovery phrase", parsePhrase, "PhraseError", PHRASE],
    [
        "a chat key",
        parseChatKey,
        "ChatKeyError",
        formatChatKey(newChatKeys().publicKey),
    ],
    [
        "a pairing code",
        (text) => parsePairingCode(primitives, text),
        "PairingCodeError",
        formatPairingCode(primitives, offer.code),
    ],
    ["a passcode", parsePasscode, "InputError", "135 790"],
    ["a name", parseName, "InputError", "Zoë 👍"],
    ["a file name", safeFileName, null, "../My photo.jpg"],
    [
        "a web address",
        (text) => parseWebAddress(text, NO_CHAIN),
        "InputError",
        "https://a.test:8443/b?c#d",
    ],
    ["a wallet address", parseAddress, "WalletError", STRANGER],
    [
        "an amount",
        (text) => parseAmount(text, { decimals: 18, symbol: "ETH" }, "."),
        "WalletError",
        "1,234.5",
    ],
    ["a slippage", parseSlippage, "WalletError", "1%"],
    [
        "a payment link",
        (text) => parsePayee(text, NO_CHAIN),
        "WalletError",
        `ethereum:${STRANGER}@31337?value=2.014e18`,
    ],
    [
        "a token payment link",
        (text) => parsePayee(text, NO_CHAIN),
        "WalletError",
        `ethereum:${DOLLAR}/transfer?address=${STRANGER}&uint256=1e6`,
    ],
    ["a card number", parseCardNumber, "WalletError", "4242 4242 4242 4242"],
    [
        "a card's expiry",
        (text) => parseCardExpiry(text, Date.UTC(2027, 0)),
        "WalletError",
        "12/30",
    ],
    ["a card's code", parseSecurityCode, "WalletError", "123"],
    ["a page's message", readPageMessage, null, JSON.stringify(PAGE_REQUEST)],
    [
        "a message to sign",
        (text) => decodeMessage(text, CONTEXT),
        "ProviderError",
        signIn("a.test"),
    ],
    [
        "typed data as text",
        (text) => decodeTypedData(text, CONTEXT),
        "ProviderError",
        JSON.stringify(permit(1)),
    ],
])(
    "%s is read or refused, however damaged or long",
    async (_, parse, refusal, sample) => {
        const read = (text) => unlessRefused([refusal], () => parse(text));
        expect(await read(sample)).toBeDefined();
        await fuzz(400, mutatedText(sample), read);
        for (const filler of [sample, " ", "0", "\u0301"])
            await cheaply(() => read(sample.padEnd(250_000, filler) + "!"));
    },
);

test("typed data with any part replaced is described or refused", () =>
    fuzz(1000, mutatedValue(fc.constant(permit(1))), (data) =>
        unlessRefused(["ProviderError"], () => decodeTypedData(data, CONTEXT)),
    ));

test("any call data is described or refused", async () => {
    const words = [STRANGER.slice(2), DOLLAR.slice(2), "1"]
        .map((word) => word.padStart(64, "0"))
        .join("");
    // transfer, approve, transferFrom and setApprovalForAll.
    const calls = ["a9059cbb", "095ea7b3", "23b872dd", "a22cb465"].map(
        (selector) => Buffer.from(selector + words, "hex"),
    );
    await fuzz(
        1000,
        mutatedBytes(
            fc.constantFrom(
                ...calls,
                ...calls.map((call) => call.subarray(0, -32)),
            ),
        ),
        (bytes) => {
            const data = `0x${Buffer.from(bytes).toString("hex")}`;
            return unlessRefused(["ProviderError"], () =>
                expect(
                    describeCall(
                        { to: DOLLAR.toLowerCase(), value: "0", data },
                        CONTEXT,
                    ).rows,
                ).not.toEqual([]),
            );
        },
    );
});

test("a damaged vault is no vault, or a newer one", async () => {
    const box = new Uint8Array(60);
    const record = {
        format: 1,
        account: "0".repeat(64),
        deviceId: "0".repeat(32),
        cost: { N: 16, p: 1, r: 1 },
        salt: new Uint8Array(16),
        pepper: new Uint8Array(32),
        seed: box,
        databaseKey: box,
        biometricDatabaseKey: null,
    };
    const formats = new Set();
    await fuzz(500, mutatedPack(fc.constant(record)), (bytes) =>
        unlessRefused(["NewerFormatError"], () =>
            formats.add(
                parseRecord(Buffer.from(bytes).toString("base64"))?.format,
            ),
        ),
    );
    expect(formats).toEqual(new Set([1, undefined]));
});

const request = requestPairing(primitives, offer.code);
const key = primitives.randomBytes(32);

test.each([
    ["pairing hello", request.hello, offer.answer],
    ["pairing reveal", offer.answer(request.hello).reveal, request.finish],
    [
        "file part",
        sealFilePart(primitives, key, 0, key),
        (blob) => openFilePart(primitives, key, 0, blob),
    ],
])("a damaged %s does not open", (_, whole, open) =>
    fuzz(
        200,
        mutatedBytes(fc.constant(whole)).filter(
            (bytes) => Buffer.compare(bytes, whole) !== 0,
        ),
        (bytes) => expect(open(bytes)).toBeNull(),
    ),
);
