import type { ReactNode } from "react";

import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import type { EntryParams } from "../navigation/entryTypes";

import { PairWithDeviceScreen } from "../screens/devices/PairWithDeviceScreen";
import { DamagedScreen } from "../screens/lock/DamagedScreen";
import { ForgotPasscodeScreen } from "../screens/lock/ForgotPasscodeScreen";
import { RemovedScreen } from "../screens/lock/RemovedScreen";
import { UnlockScreen } from "../screens/lock/UnlockScreen";
import { ConfirmWordsScreen } from "../screens/onboarding/ConfirmWordsScreen";
import { CreateScreen } from "../screens/onboarding/CreateScreen";
import { RestoreScreen } from "../screens/onboarding/RestoreScreen";
import { SetPasscodeScreen } from "../screens/onboarding/SetPasscodeScreen";
import { WelcomeScreen } from "../screens/onboarding/WelcomeScreen";
import { DeletedScreen } from "../screens/privacy/DeletedScreen";
import { DeletingScreen } from "../screens/privacy/DeletingScreen";
import { ExportPhraseScreen } from "../screens/settings/ExportPhraseScreen";
import { ServerScreen } from "../screens/settings/ServerScreen";
import { navigationTheme } from "../theme";
import { useStackOptions } from "./useStackOptions";

const START = {
    damaged: DamagedScreen,
    deleted: DeletedScreen,
    deleting: DeletingScreen,
    empty: WelcomeScreen,
    locked: UnlockScreen,
    removed: RemovedScreen,
};

const Stack = createNativeStackNavigator<EntryParams>();

interface Props {
    status: keyof typeof START;
}

export function EntryApp({ status }: Props): ReactNode {
    return (
        <NavigationContainer
            documentTitle={{ enabled: false }}
            theme={navigationTheme}
        >
            <Stack.Navigator screenOptions={useStackOptions()}>
                <Stack.Screen component={START[status]} name="Start" />
                <Stack.Screen component={CreateScreen} name="Create" />
                <Stack.Screen
                    component={ConfirmWordsScreen}
                    name="ConfirmWords"
                />
                <Stack.Screen component={RestoreScreen} name="Restore" />
                <Stack.Screen component={PairWithDeviceScreen} name="Pair" />
                <Stack.Screen
                    component={SetPasscodeScreen}
                    name="SetPasscode"
                />
                <Stack.Screen
                    component={ForgotPasscodeScreen}
                    name="ForgotPasscode"
                />
                <Stack.Screen component={ServerScreen} name="Server" />
                <Stack.Screen
                    component={ExportPhraseScreen}
                    name="ExportPhrase"
                />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
