import { toHex } from "@ecmw/crypto";
import { until } from "@ecmw/testkit";
import { FILE_PART_BYTES, getBlob } from "@ecmw/wire/blobs";

import { attachmentOf } from "../index.ts";

export const sendTwoParts = (phone, conversationId) =>
    phone.account.files.send(conversationId, {
        bytes: new Uint8Array(FILE_PART_BYTES + 1),
        name: "a.bin",
    });

/** How many of the file's parts the server gives to this phone. */
export async function partsOnServer({ account }, message) {
    let count = 0;
    for (const name of attachmentOf(message).blobNames)
        try {
            await account.http.call(getBlob, { params: { name: toHex(name) } });
            count++;
        } catch (error) {
            if (error.code !== "no_blob") throw error;
        }
    return count;
}

export const untilNoParts = (phone, message) =>
    until(async () => (await partsOnServer(phone, message)) === 0);
