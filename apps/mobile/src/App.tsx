import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";

import type { Launch } from "./lib/runningApp";

import {
    EmptyState,
    ErrorState,
    iconFont,
    LoadingState,
    Screen,
} from "./components";
import { discardLeftovers } from "./lib/discardFile";
import { useLaunch } from "./lib/useLaunch";
import { SiteDataCleaner } from "./screens/browser/siteData/SiteDataCleaner";
import { Root } from "./shell/Root";
import { useIncomingLink } from "./shell/useIncomingLink";
import { fontFiles, paperTheme } from "./theme";

export function App(): ReactNode {
    const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...iconFont });
    const launch = useLaunch();
    const link = useIncomingLink();
    useEffect(discardLeftovers, []);
    const content =
        launch.state === "running" ? (
            <Provider store={launch.store}>
                <SiteDataCleaner />
                <Root link={link} />
            </Provider>
        ) : (
            <Screen grid>
                <NotRunning launch={launch} />
            </Screen>
        );
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <PaperProvider theme={paperTheme}>
                    <StatusBar style="light" />
                    {(fontsLoaded || !!fontError) && content}
                </PaperProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

function NotRunning({ launch }: { launch: Launch }): ReactNode {
    if (launch.state === "failed")
        return (
            <ErrorState
                message={launch.message}
                onRetry={launch.retry}
                title="The app could not start"
            />
        );
    if (launch.state === "openElsewhere") {
        return (
            <EmptyState
                icon="browsers-outline"
                message="Only one tab at a time can open your data. Close the other one and this one takes over."
                title="Already open in another tab"
            />
        );
    }
    return <LoadingState label="Starting" />;
}
