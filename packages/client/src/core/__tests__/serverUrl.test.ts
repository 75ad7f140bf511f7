import { expect, test } from "vitest";

import { cleanServerUrl } from "../serverUrl.ts";

test.each([
    ["chat.example.org", "https://chat.example.org"],
    [" HTTPS://Chat.Example.org:443/\n", "https://chat.example.org"],
    ["chat.example.org:8443", "https://chat.example.org:8443"],
    ["192.168.1.20:8080", "http://192.168.1.20:8080"],
    ["https://192.168.1.20", "https://192.168.1.20"],
    ["http://laptop.local:8080", "http://laptop.local:8080"],
    ["localhost:8080", "http://localhost:8080"],
    ["10.0.0.1.example.org", "https://10.0.0.1.example.org"],
])("%j is %s", (typed, url) => {
    expect(cleanServerUrl(typed)).toBe(url);
});

test.each([
    ["", /not a server address/],
    ["my server", /not a server address/],
    ["ftp://example.org", /not a server address/],
    ["https://friend.example@other.example", /not a server address/],
    ["example.org/join#secret", /ends at its name or port/],
    ["http://example.org", /needs https/],
    ["http://172.32.0.1", /needs https/],
])("%j is refused", (typed, cause) => {
    expect(() => cleanServerUrl(typed)).toThrow(cause);
});
