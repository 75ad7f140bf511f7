import axios, { AxiosError, type AxiosRequestConfig } from "axios";

import { CONTENT_TYPE, TIME_HEADER } from "@ecmw/wire";

import type { Link } from "../platform.ts";

type Fetch = NonNullable<NonNullable<AxiosRequestConfig["env"]>["fetch"]>;

/** Node's adapter reports a timeout with the first code, and the fetch adapter with the second. */
const TIMED_OUT: unknown[] = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

/** axios would send the whole buffer behind a view. */
function bufferOf(bytes: Uint8Array<ArrayBuffer>): ArrayBuffer {
    return (bytes.length === bytes.buffer.byteLength ? bytes : bytes.slice())
        .buffer;
}

/** Never use axios's XHR adapter here: it follows redirects whatever it is told. */
function linkThrough(adapter: AxiosRequestConfig): Link {
    return {
        hasNetwork: () => true,
        isUnmetered: () => false,

        // Browsers, Node and iOS refuse a redirected handshake. Android is told to by a config plugin.
        openSocket(url, events) {
            const socket = new WebSocket(url);
            socket.binaryType = "arraybuffer";
            socket.onmessage = ({ data }) =>
                events.message(new Uint8Array(data as ArrayBuffer));
            socket.onclose = ({ code }) => events.close(code);
            return socket;
        },

        async request({ body, headers, method, timeoutMs, url }) {
            try {
                const reply = await axios.request<ArrayBuffer>({
                    ...adapter,
                    data: body && bufferOf(body),
                    headers: {
                        ...headers,
                        "content-type": body ? CONTENT_TYPE : false,
                    },
                    maxRedirects: 0,
                    method,
                    proxy: false,
                    responseType: "arraybuffer",
                    timeout: timeoutMs,
                    url,
                    validateStatus: null,
                });
                return {
                    body: new Uint8Array(reply.data),
                    serverTime: Number(reply.headers[TIME_HEADER]),
                    status: reply.status,
                };
            } catch (error) {
                if (!axios.isAxiosError(error)) throw error;
                return TIMED_OUT.includes(error.code) ? "slow" : "unreachable";
            }
        },
    };
}

/** For Node. */
export const networkLink = linkThrough({ adapter: "http" });

/** For the app, with its platform's `fetch`. */
export function fetchLink(fetch: Fetch): Link {
    return linkThrough({
        adapter: "fetch",
        env: {
            // Android's cookie jar is shared with the sites in the Browser tab.
            fetch: (url, init) => fetch(url, { ...init, credentials: "omit" }),
            // React Native's Request class drops `redirect`. axios documents null for doing without it, but does not type it.
            Request: null as never,
        },
    });
}

/** Counts what passes through a link, by host and in memory, for the privacy page. */
export function countingLink(link: Link, counts: Map<string, number>): Link {
    const count = (url: string): void => {
        const { host } = new URL(url);
        counts.set(host, (counts.get(host) ?? 0) + 1);
    };
    return {
        hasNetwork: () => link.hasNetwork(),
        isUnmetered: () => link.isUnmetered(),
        openSocket(url, events) {
            count(url);
            return link.openSocket(url, events);
        },
        request(request) {
            count(request.url);
            return link.request(request);
        },
    };
}
