import type { ReactNode } from "react";

import type { EntryProps } from "../../navigation/entryTypes";

import { Button, Screen } from "../../components";
import { BrowserWarning } from "./BrowserWarning";
import { PhraseGrid } from "./PhraseGrid";
import { StepHeading } from "./StepHeading";

export function CreateScreen({
    navigation,
    route,
}: EntryProps<"Create">): ReactNode {
    return (
        <Screen
            footer={
                <Button
                    label="Continue"
                    onPress={() =>
                        navigation.navigate("ConfirmWords", route.params)
                    }
                />
            }
            grid
        >
            <StepHeading step="Step 1 of 3" title="Write these down">
                These 12 words are your recovery phrase. Whoever has them has
                your identity and your funds. Nobody can reset them.
            </StepHeading>
            <PhraseGrid phrase={route.params.phrase} />
            <BrowserWarning />
        </Screen>
    );
}
