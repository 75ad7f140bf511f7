import { useAppDispatch } from "@ecmw/store";
import { chooseCommunity } from "@ecmw/store/communities";

import { useAppNavigation } from "../../../navigation/useAppNavigation";

/** Goes back to the Communities tab, with this one beside the rail. */
export function useOpenCommunity(): (communityId: string) => void {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    return (communityId) => {
        dispatch(chooseCommunity(communityId));
        navigation.popTo("Home", { screen: "Communities" });
    };
}
