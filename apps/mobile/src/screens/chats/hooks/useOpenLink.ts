import {
    type NavigationProp,
    type ParamListBase,
    useNavigation,
} from "@react-navigation/native";

import { useOpenSite } from "../../browser/useOpenSite";
import { communitiesRoutes } from "../../communities/routes";
import { walletRoutes } from "../../wallet/routes";

/** An invite or a payment link opens its own screen. Anything else opens in the Browser tab. */
export function useOpenLink(): (url: string) => void {
    const navigation = useNavigation<NavigationProp<ParamListBase>>();
    const openSite = useOpenSite();
    return (url) => {
        const destination =
            communitiesRoutes.resolveLink?.(url) ??
            walletRoutes.resolveLink?.(url);
        if (destination)
            navigation.navigate<string>(destination.name, destination.params);
        else openSite(url);
    };
}
