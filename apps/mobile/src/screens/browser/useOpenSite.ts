import { useAppDispatch } from "@ecmw/store";
import { openSite } from "@ecmw/store/browser";

import { useAppNavigation } from "../../navigation/useAppNavigation";

/** Opens a link from any screen in the Browser tab, which also says why if it cannot be opened. */
export function useOpenSite(): (url: string) => void {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    return (url) => {
        dispatch(openSite(url));
        navigation.popTo("Home", { screen: "Browser" });
    };
}
