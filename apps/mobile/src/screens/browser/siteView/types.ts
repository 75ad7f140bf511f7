import type { Ref } from "react";

import type { PageBridge, Visit } from "@ecmw/store/browser";

export interface PageState {
    /** The URL of the page on screen, never of a pending navigation. Empty if it cannot be known. */
    url: string;
    title: string;
    /** From 0 to 1. */
    progress: number;
    canGoBack: boolean;
    canGoForward: boolean;
    notice?: string | undefined;
    failure?: undefined | { url: string; reason: string };
}

export interface SiteControls {
    goBack: () => void;
    goForward: () => void;
    reload: () => void;
    /** Hands a message to the top frame, but only if that still has this origin. */
    deliver: (origin: string, message: string) => void;
}

/** What the phones' WebView and the web build's frame have in common. */
export interface SiteViewProps {
    visit: Visit;
    bridge: PageBridge;
    /** False under a sheet or another screen, where a site's dialog could pass for the app's own. */
    isInFront: boolean;
    onChange: (change: Partial<PageState>) => void;
    /** Called for a link that asks for a new window. */
    onOpen: (url: string) => void;
    ref: Ref<SiteControls>;
}
