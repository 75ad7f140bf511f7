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
import { storageFor } from "../siteData/frameStorage";
import { recordSiteVisit } from "../siteData/journal";
import { FrameHistory } from "./frameHistory";
import { useFrameActivity } from "./useFrameActivity";

const NO_WALLET =
    "The web build can't add the wallet to this site, or clear its data on Close. If no page shows, the site is out of reach or refuses to be framed. The phone app opens any site.";
const HELLO_WAIT_MS = 1500;

/** A frame in place of the WebView. The provider is in it only if the site's own server put it there. */
export function SiteView({
    visit,
    bridge,
    onChange,
    ref,
}: SiteViewProps): ReactNode {
    const frame = useRef<HTMLIFrameElement>(null);
    const [history] = useState(() => new FrameHistory());
    const [load, setLoad] = useState<{
        key: number;
        url: string;
        isTemporary: boolean;
    }>();
    const lastOpened = useRef(0);
    const loadsOfFrame = useRef(0);
    const helloTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
    useFrameActivity();

    function show(url: string, title: string, notice?: string): void {
        const { canGoBack, canGoForward } = history;
        onChange({ url, title, canGoBack, canGoForward, notice });
    }

    async function open(url: string | undefined): Promise<void> {
        if (url === undefined) return;
        const key = ++lastOpened.current;
        bridge.leavePage();
        clearTimeout(helloTimer.current);
        loadsOfFrame.current = 0;
        // The old frame stays until the next render, and must not be heard meanwhile.
        frame.current = null;
        setLoad(undefined);
        show(url, "");
        onChange({ progress: 0.3 });
        const isTemporary = (await storageFor(url)) === "temporary";
        if (key === lastOpened.current) setLoad({ key, url, isTemporary });
    }

    /** A frame keeps the storage that it began with, so a link out of temporary storage needs a new frame. */
    async function leaveTemporaryStorage(url: string): Promise<void> {
        if (
            !load?.isTemporary ||
            bridge.originOf(load.url) === bridge.originOf(url)
        )
            return;
        if (
            (await storageFor(url)) === "lasting" &&
            load.key === lastOpened.current
        )
            await open(history.move(0));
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
            if (!isFirst) history.arrivedAtUnknown();
            // Such a page cannot say when it is touched. It has stayed, so it is no redirect.
            history.markUsed();
            // After a link is followed, the frame's site is unknown, so the address bar must stay empty.
            show(isFirst ? url : "", "", NO_WALLET);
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
        // So does the tap on a link, if the page has gone by the time it is read. A forged one could only add a step to Back.
        if (message?.type === "used" && (isTopFrame || source === null))
            history.markUsed();
        if (!isTopFrame || message?.type !== "hello") return;
        if (bridge.originOf(message.url) !== origin) return;
        clearTimeout(helloTimer.current);
        recordSiteVisit(origin);
        const url = new URL(message.url).href;
        history.arrived(url, message.replaces);
        show(url, message.title);
        void leaveTemporaryStorage(url);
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

    const openVisit = useEffectEvent(() => {
        history.add(visit.url);
        void open(visit.url);
    });
    useEffect(() => openVisit(), [visit]);

    useImperativeHandle(ref, () => ({
        goBack: () => void open(history.move(-1)),
        goForward: () => void open(history.move(1)),
        reload: () => void open(history.move(0)),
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
                {...(load.isTemporary && { credentialless: "true" })}
            />
        )
    );
}
