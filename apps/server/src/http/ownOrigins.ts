import ipaddr from "ipaddr.js";
import { networkInterfaces } from "node:os";

export type IsOwnOrigin = (origin: string) => boolean;

/**
 * A signature names the server that it is for, so that another cannot pass it on to this one.
 * The Host header cannot say which names are ours, since whoever passes a request on writes it.
 */
export function ownOrigins({
    host,
    publicUrls = [],
}: {
    host: string;
    publicUrls?: string[];
}): IsOwnOrigin {
    const origins = publicUrls.map((url) => new URL(url).origin);
    if (origins.length > 0) return (origin) => origins.includes(origin);

    const isEverywhere =
        ipaddr.isValid(host) && ipaddr.parse(host).range() === "unspecified";
    const listening = isEverywhere
        ? Object.values(networkInterfaces()).flatMap(
              (each) => each?.map(({ address }) => address) ?? [],
          )
        : [host.toLowerCase()];
    const names = ["localhost", "127.0.0.1", "::1", ...listening].map((name) =>
        name.includes(":") ? `[${name}]` : name,
    );
    return (origin) => names.includes(URL.parse(origin)?.hostname ?? "");
}
