import type { z } from "zod";

import { EventEmitter } from "eventemitter3";

import { toHex } from "@ecmw/crypto";
import {
    decode,
    encode,
    MAX_REQUEST_VALUES,
    registerOnce,
    type Route,
    type RouteAuth,
    routeName,
} from "@ecmw/wire";

import type { Callers } from "./signatures.ts";

import { onBehalfOf } from "./fairQueue.ts";
import {
    CALLERS_PER_ADDRESS,
    networkOf,
    type RateLimiter,
} from "./rateLimiter.ts";
import { malformed } from "./refusals.ts";

/** A minute's signed requests on all routes together, since checking a signature is costly and making a key is not. */
export const SIGNED_PER_ADDRESS = 15_000;

export interface RouteCall<Served extends Route> {
    body: z.output<Served["body"]>;
    caller: Callers[Served["auth"]];
    /** Charges the call's network address, which no handler sees, to a meter that may refuse it. */
    chargeAddress: <Cost, Result>(
        meter: { charge: (ip: string, cost: Cost) => Result },
        cost: Cost,
    ) => Result;
    params: z.output<Served["params"]>;
    /** Runs a task whose places in a `FairQueue` count for the call's network address. */
    queueFairly: <Result>(task: () => Result) => Result;
    /** Refuses the call if its network address, which no handler sees, has done this too often. */
    ration: (what: string, perMinute: number) => void;
}

type RouteReply<Served extends Route> =
    undefined extends z.input<Served["reply"]>
        ? unknown
        : z.input<Served["reply"]>;
export type Handler<Served extends Route> = (
    call: RouteCall<Served>,
) => RouteReply<Served> | Promise<RouteReply<Served>>;

export interface ServedRoute {
    handler: Handler<Route>;
    route: Route;
}

/** A request whose body has arrived and whose signature is checked. */
interface Request {
    body: Uint8Array;
    caller: Callers[RouteAuth];
    ip: string;
    params: object;
    /** The socket that carried it. */
    socketId?: string;
}

function parsed<Value>(parse: () => Value): Value {
    try {
        return parse();
    } catch {
        throw malformed();
    }
}

/** A member key costs nothing, and an app has one for each community, so its socket counts in its place. */
function holderOf({ caller, socketId }: Request): string | undefined {
    if (caller && "account" in caller) return toHex(caller.account);
    return socketId ?? (caller && toHex(caller.memberKey));
}

/** The server's routes. It gives each its rate limit and validation, whichever carrier brought the request. */
export class Router extends EventEmitter<{
    /** A carrier has answered a request for the route with this path, or for none. */
    answer: [path: string | undefined, status: number];
    route: [ServedRoute];
}> {
    readonly #byName = new Map<string, ServedRoute>();
    readonly #limiter: RateLimiter;

    constructor(limiter: RateLimiter) {
        super();
        this.#limiter = limiter;
    }

    get served(): Route[] {
        return [...this.#byName.values()].map(({ route }) => route);
    }

    /** Call it before the body is read. */
    admit(route: Route, network: string): void {
        const callers = route.carrier === "http" ? 1 : CALLERS_PER_ADDRESS;
        this.#limiter.spend(
            `${routeName(route)} ${network}`,
            route.perMinute * callers,
        );
        if (route.auth !== "none")
            this.#limiter.spend(`signed ${network}`, SIGNED_PER_ADDRESS);
    }

    /** Returns the encoded reply, or throws. */
    async answer(
        { handler, route }: ServedRoute,
        request: Request,
    ): Promise<Uint8Array<ArrayBuffer>> {
        const { body, caller, ip, params } = request;
        const network = networkOf(ip);
        const holder = holderOf(request);
        if (holder)
            this.#limiter.spend(
                `${routeName(route)} ${holder}`,
                route.perMinute,
            );
        const result = await handler({
            body: parsed(() =>
                body.length === 0
                    ? route.body.parse(undefined)
                    : decode(route.body, body, MAX_REQUEST_VALUES),
            ),
            caller,
            chargeAddress: (meter, cost) => meter.charge(ip, cost),
            params:
                route.params.def.type === "undefined"
                    ? undefined
                    : parsed(() => route.params.parse(params)),
            queueFairly: (task) => onBehalfOf(network, task),
            ration: (what, perMinute) =>
                this.#limiter.spend(`${what} ${network}`, perMinute),
        });
        return encode(
            route.reply.def.type === "undefined" ? undefined : result,
        );
    }

    find(name: string): ServedRoute | undefined {
        return this.#byName.get(name);
    }

    serve<Served extends Route>(route: Served, handler: Handler<Served>): void {
        const served = { handler: handler as unknown as Handler<Route>, route };
        registerOnce(this.#byName, routeName(route), served);
        this.emit("route", served);
    }
}
