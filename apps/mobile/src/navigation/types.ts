import type { NavigatorScreenParams } from "@react-navigation/native";
import type {
    NativeStackNavigationProp,
    NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import type {
    BrowserParams,
    ChatsParams,
    CommunitiesParams,
    DevicesParams,
    GroupsParams,
    PrivacyParams,
    SettingsParams,
    WalletParams,
} from "./params";

export type TabName =
    "Browser" | "Chats" | "Communities" | "Settings" | "Wallet";

type AllParams = BrowserParams &
    ChatsParams &
    CommunitiesParams &
    DevicesParams &
    GroupsParams &
    PrivacyParams &
    SettingsParams &
    WalletParams & {
        Home: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
    };

/** Every screen of the unlocked app. React Navigation needs a mapped type, not an interface. */
type RootParams = { [Name in keyof AllParams]: AllParams[Name] };

export type RootNavigation = NativeStackNavigationProp<RootParams>;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
    RootParams,
    Name
>;

type Destination = {
    [Name in keyof RootParams]: { name: Name; params: RootParams[Name] };
}[keyof RootParams];

/** What a domain adds to the unlocked app. */
export interface DomainRoutes<Params> {
    /** Pushed over the tabs, by route name. */
    screens: {
        [Name in keyof Params & keyof RootParams]: ComponentType<
            ScreenProps<Name>
        >;
    };
    /** Returns the screen for a link that opened the app, if this domain handles it. Called after the unlock. */
    resolveLink?: (url: string) => Destination | undefined;
    /** Mounted for as long as the app is unlocked, for sheets that can open over any screen. */
    Overlay?: ComponentType;
}

export interface TabRoutes<Params> extends DomainRoutes<Params> {
    Tab: ComponentType;
    /** The count on the tab's icon. */
    useBadge?: () => number;
}
