import assert from "node:assert/strict";
import { once } from "node:events";

import {
    AUTH_HEADER,
    CONTENT_TYPE,
    PROTOCOL_FIELD,
    PROTOCOL_VERSION,
    socketUrl,
} from "@ecmw/wire";

import type { Scene } from "./scene.ts";

import { hexSecret, secret } from "../search.ts";

const BAD_INPUT = "zqmalformedinput";
const BLOB_NAME = "0123456789abcdef".repeat(4);

/** Error paths are where a server is most tempted to write down what it was sent. */
export async function makeMistakes({
    database,
    inPassing,
    url,
    witness,
}: Scene): Promise<void> {
    inPassing.push(
        secret("a bad input", BAD_INPUT),
        hexSecret("a failed request's path", BLOB_NAME),
    );
    const statusOf = async (
        path: string,
        request?: RequestInit,
    ): Promise<number> => (await fetch(url + path, request)).status;
    const malformed = {
        body: BAD_INPUT,
        headers: {
            [AUTH_HEADER]: BAD_INPUT,
            "content-type": CONTENT_TYPE,
            [PROTOCOL_FIELD]: String(PROTOCOL_VERSION),
        },
        method: "POST",
    };
    assert.equal(await statusOf(`/${BAD_INPUT}`), 404);
    assert.equal(await statusOf(`/blobs/${BAD_INPUT}`), 400);
    assert.equal(await statusOf("/identity", malformed), 401);

    const socket = new WebSocket(socketUrl(url, "account"));
    await once(socket, "message");
    socket.send(Buffer.from(BAD_INPUT));
    await once(socket, "close");

    await database.query("alter table blobs rename to mislaid");
    assert.equal(await statusOf(`/blobs/${BLOB_NAME}`), 500);
    await database.query("alter table mislaid rename to blobs");
    await witness();
}
