import { findChromium } from "../../scripts/lib/chromium.ts";

export const LAUNCH_OPTIONS = {
    args: [
        // Without a graphics card, Chromium would otherwise emulate one.
        "--disable-gpu",
        "--disable-quic",
        // No name resolves but loopback's, so a test cannot reach the internet even by mistake.
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
    ],
    executablePath: findChromium(),
};

export const PHONE = {
    colorScheme: "dark",
    hasTouch: true,
    isMobile: true,
    locale: "en-US",
    permissions: ["clipboard-read", "clipboard-write"],
    timezoneId: "UTC",
    viewport: { height: 844, width: 390 },
};
