import type { ReactNode } from "react";

import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import type { TabName } from "../navigation/types";

import { browserRoutes } from "../screens/browser/routes";
import { chatsRoutes } from "../screens/chats/routes";
import { communitiesRoutes } from "../screens/communities/routes";
import { settingsRoutes } from "../screens/settings/routes";
import { walletRoutes } from "../screens/wallet/routes";
import { TabBar } from "./TabBar";

const TABS = [
    { name: "Chats", icon: "chatbox-outline", ...chatsRoutes },
    { name: "Communities", icon: "people-outline", ...communitiesRoutes },
    { name: "Wallet", icon: "wallet-outline", ...walletRoutes },
    { name: "Browser", icon: "globe-outline", ...browserRoutes },
    { name: "Settings", icon: "options-outline", ...settingsRoutes },
] as const;

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

export function HomeTabs(): ReactNode {
    return (
        <Tabs.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={({ navigation, state }) => (
                <TabBar
                    onSelect={(name) => navigation.navigate(name)}
                    selectedIndex={state.index}
                    tabs={TABS}
                />
            )}
        >
            {TABS.map(({ name, Tab }) => (
                <Tabs.Screen component={Tab} key={name} name={name} />
            ))}
        </Tabs.Navigator>
    );
}
