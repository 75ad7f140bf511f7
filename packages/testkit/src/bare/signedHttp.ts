import type { LinkRequest, TransportPlatform } from "@ecmw/client";

import {
    Caller,
    type RouteOutcome,
    type RouteRequest,
} from "@ecmw/client/core/transport";
import { type KeyPair, sign, signAsIdentity } from "@ecmw/crypto";
import {
    AUTH_HEADER,
    type Carrier,
    encode,
    PROTOCOL_FIELD,
    PROTOCOL_VERSION,
    refusalSchema,
    REQUEST_LABEL,
    type RequestAuth,
    requestTranscript,
    routeUrl,
    tryDecode,
} from "@ecmw/wire";

/** Calls any route over HTTP, as a program of someone's own might. The app never does. */
export class SignedHttp extends Caller<Carrier> {
    readonly #chat: KeyPair;

    constructor(platform: TransportPlatform, url: string, chat: KeyPair) {
        super(platform, { url });
        this.#chat = chat;
    }

    /** The request, signed at the given time and not sent. */
    request(
        { body, member, params, route, timeoutMs }: RouteRequest,
        time = this.serverNow(),
    ): LinkRequest {
        const { primitives } = this.platform;
        const { method } = route;
        const url = routeUrl(route.path, params);
        const headers: Record<string, string> = {
            [PROTOCOL_FIELD]: String(PROTOCOL_VERSION),
        };
        if (route.auth !== "none") {
            const fresh = {
                origin: new URL(this.serverUrl).origin,
                time,
                nonce: primitives.randomBytes(16),
            };
            const bodyHash = primitives.sha256(body ?? new Uint8Array());
            const { publicKey, secret } = member ?? this.#chat;
            const auth: RequestAuth = {
                ...fresh,
                key: publicKey,
                signature: (member ? sign : signAsIdentity)(
                    primitives,
                    secret,
                    REQUEST_LABEL,
                    requestTranscript({ ...fresh, bodyHash, method, url }),
                ),
            };
            headers[AUTH_HEADER] = Buffer.from(encode(auth)).toString("base64");
        }
        return { body, headers, method, timeoutMs, url: this.serverUrl + url };
    }

    protected carries(): boolean {
        return true;
    }

    protected async exchange(request: RouteRequest): Promise<RouteOutcome> {
        const { link } = this.platform;
        const reply = await link.request(this.request(request));
        return typeof reply !== "string" &&
            tryDecode(refusalSchema, reply.body)?.code === "stale_time"
            ? link.request(this.request(request, reply.serverTime))
            : reply;
    }
}
