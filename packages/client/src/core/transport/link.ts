import axios, { AxiosError } from "axios";

import { CONTENT_TYPE, TIME_HEADER } from "@ecmw/wire";

import type { Link } from "../platform.ts";

export const networkLink: Link = {
    hasNetwork: () => true,
    isUnmetered: () => false,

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
                data: body?.buffer,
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
                withCredentials: false,
            });
            return {
                body: new Uint8Array(reply.data),
                serverTime: Number(reply.headers[TIME_HEADER]),
                status: reply.status,
            };
        } catch (error) {
            if (!axios.isAxiosError(error)) throw error;
            return error.code === AxiosError.ECONNABORTED
                ? "slow"
                : "unreachable";
        }
    },
};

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
