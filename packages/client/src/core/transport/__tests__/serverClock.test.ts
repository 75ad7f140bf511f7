import { expect, test } from "vitest";

import { nodePrimitives } from "@ecmw/testkit";
import { DAY } from "@ecmw/wire";
import { readPrices } from "@ecmw/wire/chain";

import { Http } from "../http.ts";

test.each([
    ["is right", 0, 0],
    ["is a day behind", -DAY, 0],
    ["is a day ahead", DAY, 0],
    ["is right, and slept for three days before reading the reply", 0, 3 * DAY],
])(
    "a phone whose clock %s knows the server's time",
    async (_, wrongBy, slept) => {
        let realTime = 100 * DAY;
        const link = {
            async request() {
                const serverTime = realTime;
                realTime += slept;
                return { body: new Uint8Array(), serverTime, status: 400 };
            },
        };
        const clock = { now: () => realTime + wrongBy };
        const http = new Http(
            { clock, link, primitives: nodePrimitives },
            { url: "http://127.0.0.1" },
        );
        await expect(http.call(readPrices, {})).rejects.toThrow(
            "could not be read",
        );
        expect(http.serverNow()).toBe(realTime);
    },
);
