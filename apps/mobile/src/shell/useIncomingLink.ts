import { useEffect, useState } from "react";
import { Linking } from "react-native";

export interface IncomingLink {
    url: null | string;
    markOpened: () => void;
}

/** The last link that opened the app. It waits here through onboarding and the lock screen. */
export function useIncomingLink(): IncomingLink {
    const [url, setUrl] = useState<null | string>(null);
    useEffect(() => {
        void Linking.getInitialURL().then((initial) => setUrl(initial ?? null));
        const listener = Linking.addEventListener("url", (event) =>
            setUrl(event.url),
        );
        return () => listener.remove();
    }, []);
    return { url, markOpened: () => setUrl(null) };
}
