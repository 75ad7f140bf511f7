import {
    NavigationContainer,
    type ParamListBase,
    useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ComponentType, type ReactNode, useEffect, useState } from "react";

import type { IncomingLink } from "./useIncomingLink";

import { browserRoutes } from "../screens/browser/routes";
import { chatsRoutes } from "../screens/chats/routes";
import { communitiesRoutes } from "../screens/communities/routes";
import { devicesRoutes } from "../screens/devices/routes";
import { groupsRoutes } from "../screens/groups/routes";
import { privacyRoutes } from "../screens/privacy/routes";
import { settingsRoutes } from "../screens/settings/routes";
import { walletRoutes } from "../screens/wallet/routes";
import { navigationTheme } from "../theme";
import { HomeTabs } from "./HomeTabs";
import { Notifications } from "./Notifications";
import { useStackOptions } from "./useStackOptions";

const DOMAINS = [
    chatsRoutes,
    communitiesRoutes,
    groupsRoutes,
    walletRoutes,
    browserRoutes,
    devicesRoutes,
    privacyRoutes,
    settingsRoutes,
];

// Each domain has checked its screens against their params already.
const SCREENS = DOMAINS.flatMap<[string, unknown]>(({ screens }) =>
    Object.entries(screens),
) as [string, ComponentType][];

const Stack = createNativeStackNavigator();

interface Props {
    link: IncomingLink;
}

/** Unmounted on lock, which drops every screen with its params and drafts. */
export function UnlockedApp({ link }: Props): ReactNode {
    const navigation = useNavigationContainerRef<ParamListBase>();
    const [ready, setReady] = useState(false);

    useEffect(() => {
        const { url, markOpened } = link;
        if (!ready || !url) return;
        markOpened();
        const destination = DOMAINS.map(({ resolveLink }) =>
            resolveLink?.(url),
        ).find(Boolean);
        if (destination)
            navigation.navigate<string>(destination.name, destination.params);
    }, [link, navigation, ready]);

    return (
        <NavigationContainer
            documentTitle={{ enabled: false }}
            onReady={() => setReady(true)}
            ref={navigation}
            theme={navigationTheme}
        >
            <Stack.Navigator screenOptions={useStackOptions()}>
                <Stack.Screen component={HomeTabs} name="Home" />
                {SCREENS.map(([name, component]) => (
                    <Stack.Screen
                        component={component}
                        key={name}
                        name={name}
                    />
                ))}
            </Stack.Navigator>
            {DOMAINS.map(
                ({ Overlay }, index) => Overlay && <Overlay key={index} />,
            )}
            {ready && <Notifications />}
        </NavigationContainer>
    );
}
