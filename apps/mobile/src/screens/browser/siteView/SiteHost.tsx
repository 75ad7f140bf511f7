import { type ReactNode, type RefObject, useEffect, useState } from "react";

import { useAccount, useAppDispatch } from "@ecmw/store";
import { openSite, type PageBridge } from "@ecmw/store/browser";

import type { SiteControls, SiteViewProps } from "./types";

import { SiteView } from "./SiteView";

interface Props extends Pick<
    SiteViewProps,
    "isInFront" | "onChange" | "visit"
> {
    controls: RefObject<null | SiteControls>;
}

/** Connects the page to the wallet for as long as it is mounted. */
export function SiteHost({ controls, ...view }: Props): ReactNode {
    const dispatch = useAppDispatch();
    const { browser } = useAccount();
    const [bridge, setBridge] = useState<PageBridge>();
    useEffect(() => {
        const attached = browser.attach((origin, message) =>
            controls.current?.deliver(origin, message),
        );
        setBridge(attached);
        return () => attached.close();
    }, [browser, controls]);

    return (
        bridge && (
            <SiteView
                {...view}
                bridge={bridge}
                onOpen={(url) => dispatch(openSite(url))}
                ref={controls}
            />
        )
    );
}
