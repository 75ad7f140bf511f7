import {
    type Carrier,
    PROTOCOL_FIELD,
    PROTOCOL_VERSION,
    routeUrl,
    SECOND,
} from "@ecmw/wire";

import { Caller, type RouteOutcome, type RouteRequest } from "./caller.ts";

/** For the wallet and files. A phone pools its connections, so this has no key and signs nothing. */
export class Http extends Caller<"http"> {
    /** The time in a fresh reply, which owes nothing to this phone's clock. Null if there is no reply. */
    async readServerTime(): Promise<null | number> {
        const reply = await this.platform.link.request({
            body: undefined,
            headers: {},
            method: "GET",
            timeoutMs: 10 * SECOND,
            url: `${this.serverUrl}/health`,
        });
        return typeof reply !== "string" && reply.serverTime > 0
            ? reply.serverTime
            : null;
    }

    protected carries(carrier: Carrier): boolean {
        return carrier === "http";
    }

    protected exchange({
        body,
        params,
        route,
        timeoutMs,
    }: RouteRequest): Promise<RouteOutcome> {
        return this.platform.link.request({
            body,
            headers: { [PROTOCOL_FIELD]: String(PROTOCOL_VERSION) },
            method: route.method,
            timeoutMs,
            url: this.serverUrl + routeUrl(route.path, params),
        });
    }
}
