import {
    type ReactNode,
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useRef,
    useState,
} from "react";

import { PING, readPageMessage } from "@ecmw/store/browser";

import type { SiteViewProps } from "./types";

import { colors } from "../../../theme";
import { isBookmarked, recordSiteVisit } from "../siteData/journal";

const NO_WALLET =
    "The web build can't add the wallet to this site. If no page shows, the site is out of reach or refuses to be framed. The phone app opens any site.";
const HELLO_WAIT_MS = 1500;

/** A frame in place of the WebView. The provider is in it only if the site's own server put it there. */
export function SiteView({
    visit,
    bridge,
    onChange,
    ref,
}: SiteViewProps): ReactNode {
    const frame = useRef<HTMLIFrameElement>(null);
    // Another origin's history can be neither read nor moved, so the frame's is kept here.
    const history = useRef({ urls: [] as string[], index: -1 });
    const [load, setLoad] = useState<{
        key: number;
        url: string;
        isKept: boolean;
    }>();
    const loadsOfFrame = useRef(0);
    const helloTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

    function recordNavigation(url: string, title: string): void {
        const { urls, index } = history.current;
        if (urls[index] !== url)
            history.current = {
                urls: [...urls.slice(0, index + 1), url],
                index: index + 1,
            };
        const now = history.current;
        onChange({
            url,
            title,
            canGoBack: now.index > 0,
            canGoForward: now.index < now.urls.length - 1,
            notice: undefined,
        });
    }

    function open(url: string): void {
        bridge.leavePage();
        clearTimeout(helloTimer.current);
        loadsOfFrame.current = 0;
        recordNavigation(url, "");
        onChange({ progress: 0.3 });
        const isKept = isBookmarked(url);
        setLoad((last) => ({ key: (last?.key ?? 0) + 1, url, isKept }));
    }

    function move(steps: number): void {
        const { urls, index } = history.current;
        const url = urls[index + steps];
        if (url === undefined) return;
        history.current = { urls, index: index + steps };
        open(url);
    }

    function pingPage(url: string): void {
        const isFirst = ++loadsOfFrame.current === 1;
        onChange({ progress: 1 });
        frame.current?.contentWindow?.postMessage(PING, "*");
        clearTimeout(helloTimer.current);
        helloTimer.current = setTimeout(() => {
            bridge.leavePage();
            // A frame reports no errors. Being offline is the only failure that can be detected from outside.
            if (!navigator.onLine) {
                onChange({
                    failure: { url, reason: "You're offline." },
                });
                return;
            }
            // After a link is followed, the frame's site is unknown, so the address bar must stay empty.
            onChange({
                notice: NO_WALLET,
                ...(!isFirst && { url: "", title: "" }),
            });
        }, HELLO_WAIT_MS);
    }

    const onMessage = useEffectEvent((event: MessageEvent<unknown>) => {
        const { data, origin, source } = event;
        const message = readPageMessage(data);
        // The "bye" of an unloading page arrives without a source. It must carry the page's token, which no other frame knows.
        const isTopFrame =
            source === frame.current?.contentWindow ||
            (source === null && message?.type === "bye");
        bridge.receive({ data, url: origin, isTopFrame });
        if (!isTopFrame || message?.type !== "hello") return;
        if (bridge.originOf(message.url) !== origin) return;
        clearTimeout(helloTimer.current);
        recordSiteVisit(origin);
        recordNavigation(new URL(message.url).href, message.title);
    });
    useEffect(() => {
        const listener = (event: MessageEvent<unknown>): void =>
            onMessage(event);
        window.addEventListener("message", listener);
        return () => {
            window.removeEventListener("message", listener);
            clearTimeout(helloTimer.current);
        };
    }, []);

    const openVisit = useEffectEvent(() => open(visit.url));
    useEffect(() => openVisit(), [visit]);

    useImperativeHandle(ref, () => ({
        goBack: () => move(-1),
        goForward: () => move(1),
        reload: () => move(0),
        deliver: (origin, message) =>
            frame.current?.contentWindow?.postMessage(message, origin),
    }));

    return (
        load && (
            <iframe
                allow="camera 'none'; microphone 'none'; geolocation 'none'"
                key={load.key}
                onLoad={() => pingPage(load.url)}
                ref={frame}
                referrerPolicy="no-referrer"
                sandbox="allow-forms allow-same-origin allow-scripts"
                src={load.url}
                style={{
                    background: colors.qrPaper,
                    border: 0,
                    flex: 1,
                    width: "100%",
                }}
                title="Site"
                // A credentialless frame gets empty storage that is never written to disk.
                {...(!load.isKept && { credentialless: "true" })}
            />
        )
    );
}
