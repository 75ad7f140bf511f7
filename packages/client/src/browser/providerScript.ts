import { MAX_MESSAGE_LENGTH } from "./pageMessage.ts";

const WALLET_INFO = {
    name: "ECMW",
    rdns: "org.ecmw.app",
    icon: `data:image/svg+xml,${encodeURIComponent(
        "<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 64 64' width='96' height='96'><path fill='#09090b' d='M0 0h64v64H0z'/><path fill='#e70000' fill-rule='evenodd' d='M13 13h38v32H24l-11 9zM29.5 30.3L28 38h8l-1.5-7.7a5.5 5.5 0 1 0-5 0z'/></svg>",
    )}`,
};

const DELIVERY_EVENT = "ecmw#message";

/** No WebView setting controls the referrer, so this sets the policy in every frame and undoes overrides. */
const NO_REFERRER = `
const policy = document.createElement("meta");
policy.name = "referrer";
policy.content = "no-referrer";
// The policy takes effect on insertion and outlasts the element.
(document.documentElement ?? document).appendChild(policy).remove();
const OVERRIDES = 'meta[name="referrer" i], [referrerpolicy]';
const holdPolicy = (element) => {
    const name = element.localName === "meta" ? "content" : "referrerpolicy";
    if (element.getAttribute(name) !== "no-referrer") element.setAttribute(name, "no-referrer");
};
new MutationObserver((changes) => {
    for (const change of changes) {
        for (const node of change.type === "attributes" ? [change.target] : change.addedNodes) {
            if (node.nodeType !== Node.ELEMENT_NODE) continue;
            if (node.matches(OVERRIDES)) holdPolicy(node);
            node.querySelectorAll(OVERRIDES).forEach(holdPolicy);
        }
    }
}).observe(document, { attributeFilter: ["content", "referrerpolicy"], childList: true, subtree: true });
`;

/** In a phone's WebView. On iOS an embedded frame has WebKit's handler, but not the library's object. */
const IN_WEBVIEW = `
const bridge = window.webkit?.messageHandlers?.ReactNativeWebView ?? window.ReactNativeWebView;
if (!bridge) return;
const send = (text) => bridge.postMessage(text);
if (window !== top) {
    // An embedded frame gets no wallet. It speaks once, so that the app knows whose data to clear.
    send(JSON.stringify({ ecmw: 1, page, type: "frame" }));
    return;
}
addEventListener("${DELIVERY_EVENT}", ({ data }) => hear(data));
`;

/** In the web build's frame, where the app is the parent window. */
const IN_FRAME = `
if (window === top || parent !== top) return;
const send = (text) => parent.postMessage(text, "*");
addEventListener("message", ({ data, source }) => source === parent && hear(data));
// The app keeps the frame's history, and must tell a redirect from a link that was followed.
window.navigation?.addEventListener("currententrychange", ({ navigationType }) => {
    lastNavigation = navigationType;
    hello();
});
for (const name of ["click", "keydown", "pointerdown"]) addEventListener(name, () => post({ type: "used" }), true);
`;

const MESSAGES = `
const post = (message) => {
    const text = JSON.stringify({ ecmw: 1, page, ...message }, (_, value) =>
        typeof value === "bigint" ? "0x" + value.toString(16) : value);
    if (text.length > ${MAX_MESSAGE_LENGTH}) throw failure({ code: -32005, message: "The request is too large." });
    send(text);
};
let lastNavigation = window.navigation?.activation?.navigationType;
const hello = () => post({
    type: "hello",
    url: location.href.slice(0, 8192),
    title: document.title.slice(0, 200),
    replaces: lastNavigation === "replace",
});
const hear = (data) => {
    if (typeof data !== "string" || !data.startsWith('{"ecmw":1,')) return;
    const message = JSON.parse(data);
    if (message.type === "ping") hello();
    else if (message.page === page) receive(message);
};
addEventListener("pageshow", hello);
addEventListener("pagehide", () => {
    post({ type: "bye" });
    // A page that comes back from the history cache must not wait for ever.
    for (const id of [...waiting.keys()]) receive({ id, error: { code: 4001, message: "The page was left." } });
});
`;

/**
 * MetaMask's SDK uses the page's provider only in what looks like MetaMask's own WebView. A site may look
 * before the app's first message arrives, so the choice is kept in the page's session, and a change reloads it.
 */
const METAMASK_WEBVIEW = `
const METAMASK_KEY = "ecmw#metamask";
const withSession = (use) => {
    try {
        return use(sessionStorage);
    } catch {
        // A sandboxed page has no storage.
    }
};
const appearsAsMetaMask = !!withSession((session) => session.getItem(METAMASK_KEY));
if (appearsAsMetaMask) {
    Object.defineProperty(navigator, "userAgent", { configurable: true, value: navigator.userAgent + " MetaMaskMobile" });
    window.ReactNativeWebView ??= { postMessage() {} };
}
const appearAsMetaMask = (isOn) => withSession((session) => {
    if (isOn === appearsAsMetaMask) return;
    if (isOn) session.setItem(METAMASK_KEY, "on");
    else session.removeItem(METAMASK_KEY);
    location.reload();
});
`;

const PROVIDER = `
const waiting = new Map();
const listeners = new Map();
let lastId = 0;

const failure = ({ message, ...details }) => Object.assign(new Error(message), details);
const emit = (name, value) => {
    for (const listener of [...(listeners.get(name) ?? [])]) queueMicrotask(() => listener(value));
};

function receive(message) {
    if (message.type === "state") {
        appearAsMetaMask(message.appearsAsMetaMask);
        const [account = null] = message.accounts;
        const isFirst = provider.chainId === null;
        const hasChanged = provider.selectedAddress !== account;
        provider.chainId = message.chainId;
        provider.networkVersion = String(Number(message.chainId));
        provider.selectedAddress = account;
        if (isFirst) emit("connect", { chainId: message.chainId });
        if (hasChanged) emit("accountsChanged", message.accounts);
        return;
    }
    const request = waiting.get(message.id);
    waiting.delete(message.id);
    if (message.error) request?.reject(failure(message.error));
    else request?.resolve(message.result);
}

const provider = {
    // Many sites enable nothing without this flag. The EIP-6963 announcement gives the real name.
    isMetaMask: true,
    isEcmw: true,
    chainId: null,
    networkVersion: null,
    selectedAddress: null,
    isConnected: () => true,
    enable: () => provider.request({ method: "eth_requestAccounts" }),
    request: (call) => new Promise((resolve, reject) => {
        if (typeof call?.method !== "string") throw failure({ code: -32600, message: "A request needs a method." });
        post({ type: "request", id: ++lastId, method: call.method, params: call.params });
        waiting.set(lastId, { resolve, reject });
    }),
    on(name, listener) {
        listeners.set(name, [...(listeners.get(name) ?? []), listener]);
        return provider;
    },
    once(name, listener) {
        const wrapper = (value) => {
            provider.removeListener(name, wrapper);
            listener(value);
        };
        return provider.on(name, Object.assign(wrapper, { listener }));
    },
    removeListener(name, listener) {
        const all = listeners.get(name) ?? [];
        const index = all.findIndex((each) => each === listener || each.listener === listener);
        if (index >= 0) all.splice(index, 1);
        return provider;
    },
    removeAllListeners(name) {
        if (name === undefined) listeners.clear();
        else listeners.delete(name);
        return provider;
    },
};
provider.addListener = provider.on;
provider.off = provider.removeListener;
window.ethereum = provider;

const uuid = page.replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, "$1-$2-4$3-8$4-$5");
const detail = Object.freeze({ info: Object.freeze({ uuid, ...${JSON.stringify(WALLET_INFO)} }), provider });
const announce = () => dispatchEvent(new CustomEvent("eip6963:announceProvider", { detail }));
addEventListener("eip6963:requestProvider", announce);
announce();
hello();
`;

/**
 * Runs in a site before its own scripts, and is the same for every user. The site can change any
 * of it, so the app trusts nothing that it says. It is text because Hermes keeps no function's source.
 */
function providerScript(host: string): string {
    return `(() => {
"use strict";
const installed = Symbol.for("ecmw");
if (window[installed]) return;
window[installed] = true;
const page = Array.from(crypto.getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, "0")).join("");
${NO_REFERRER}${host}${MESSAGES}${METAMASK_WEBVIEW}${PROVIDER}
})();`;
}

/** What a phone puts into every frame of every site. It holds no code that speaks to a parent window. */
export const PROVIDER_SCRIPT = providerScript(IN_WEBVIEW);

/** What a site's own server inserts for the web build. */
export const FRAME_PROVIDER_SCRIPT = providerScript(IN_FRAME);

/** Where a site that inserts the script for the web build answers with `Clear-Site-Data`. */
export const FORGET_PATH = "/ecmw/forget";

/** Where such a site serves an image, which tells the web build beforehand that it can be cleared. */
export const CLEARABLE_PATH = "/ecmw/clearable.svg";

/** Asks the page in the web build's frame to say hello again. */
export const PING = JSON.stringify({ ecmw: 1, type: "ping" });

/** Checks the origin, because the WebView may have navigated by the time it runs the script. No page can forge `location`. */
export function deliveryScript(origin: string, message: string): string {
    return `if (location.origin === ${JSON.stringify(origin)}) dispatchEvent(new MessageEvent("${DELIVERY_EVENT}", { data: ${JSON.stringify(message)} })); true;`;
}
