import type { ReactNode } from "react";

import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";

import { createStore } from "@ecmw/store";

import { iconFont } from "./components";
import { UnlockedApp } from "./navigation/UnlockedApp";
import { useIncomingLink } from "./navigation/useIncomingLink";
import { fontFiles, paperTheme } from "./theme";

const store = createStore();

export function App(): ReactNode {
    const [fontsLoaded] = useFonts({ ...fontFiles, ...iconFont });
    const link = useIncomingLink();
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <PaperProvider theme={paperTheme}>
                    <StatusBar style="light" />
                    <Provider store={store}>
                        {fontsLoaded && <UnlockedApp link={link} />}
                    </Provider>
                </PaperProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
