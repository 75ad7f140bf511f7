import { z } from "zod";

/**
 * What takes a route's requests, or a frame, from the app to the server. No one connection then holds both an account
 * and whom it writes to, its communities or its wallet. A phone pools HTTP connections, so "http" names no account.
 */
export type Carrier = "account" | "anonymous" | "http";

/** Who signs a request: the chat key, the identity's key for one community, or nobody. */
export type RouteAuth = "identity" | "member" | "none";

interface CarriersFor {
    identity: "account";
    member: "anonymous";
    none: Carrier;
}

export interface Route<
    By extends Carrier = Carrier,
    Auth extends RouteAuth = RouteAuth,
    Params extends z.ZodType = z.ZodType,
    Body extends z.ZodType = z.ZodType,
    Reply extends z.ZodType = z.ZodType,
> {
    auth: Auth;
    body: Body;
    /** The app uses no other. The server also serves every route over HTTP. */
    carrier: By;
    maxBodyBytes: number;
    method: "DELETE" | "GET" | "POST" | "PUT";
    /** Strings: those named in the path fill it, and the rest go in the query. */
    params: Params;
    path: string;
    /** For each account on its own routes, each socket on a socket's other routes, and each network address on HTTP's. */
    perMinute: number;
    reply: Reply;
}

export type RouteParams = Record<string, string>;

type Defaulted = "body" | "maxBodyBytes" | "params" | "perMinute" | "reply";

export function defineRoute<
    Auth extends RouteAuth,
    By extends CarriersFor[Auth],
    Params extends z.ZodType = z.ZodUndefined,
    Body extends z.ZodType = z.ZodUndefined,
    Reply extends z.ZodType = z.ZodUndefined,
>(
    route: Omit<Route<By, Auth>, Defaulted> &
        Partial<Pick<Route<By, Auth, Params, Body, Reply>, Defaulted>>,
): Route<By, Auth, Params, Body, Reply> {
    const nothing: z.ZodType = z.undefined();
    return {
        body: nothing as Body,
        maxBodyBytes: 64 * 1024,
        params: nothing as Params,
        perMinute: 600,
        reply: nothing as Reply,
        ...route,
    };
}

export function routeName({
    method,
    path,
}: Pick<Route, "method" | "path">): string {
    return `${method} ${path}`;
}

/** The path and query of a request over HTTP. */
export function routeUrl(template: string, params: RouteParams): string {
    let path = template;
    const query: string[] = [];
    for (const [name, value] of Object.entries(params)) {
        if (template.split("/").includes(`:${name}`))
            path = path.replace(`:${name}`, encodeURIComponent(value));
        else query.push(`${name}=${encodeURIComponent(value)}`);
    }
    return query.length > 0 ? `${path}?${query.join("&")}` : path;
}

export const CONTENT_TYPE = "application/msgpack";
/** On every reply, so that a phone whose clock is wrong knows the server's time. */
export const TIME_HEADER = "ecmw-time";
