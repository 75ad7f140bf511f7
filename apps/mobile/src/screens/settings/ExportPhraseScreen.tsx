import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { useClient } from "@ecmw/store";

import { Button, Notice, PasscodeEntry, Screen, Text } from "../../components";
import { useForeground } from "../../lib/useForeground";
import { PhraseGrid } from "../onboarding/PhraseGrid";

export function ExportPhraseScreen(): ReactNode {
    const navigation = useNavigation();
    const client = useClient();
    const [phrase, setPhrase] = useState<string>();
    // The phrase is hidden when the app is left, so that the next person to open it cannot see it.
    if (!useForeground() && phrase) setPhrase(undefined);

    return (
        <Screen
            footer={
                phrase && (
                    <Button label="Done" onPress={() => navigation.goBack()} />
                )
            }
            title="Recovery phrase"
        >
            <Notice
                message="Whoever has these words has your identity and your funds. No site, contact or support desk ever needs them."
                tone="warning"
            />
            {phrase ? (
                <PhraseGrid phrase={phrase} />
            ) : (
                <>
                    <Text color="muted">
                        Check that nobody can see your screen, then enter your
                        passcode.
                    </Text>
                    <PasscodeEntry
                        onSubmit={async (passcode) =>
                            setPhrase(
                                (await client.vault.revealPhrase(passcode))
                                    .phrase,
                            )
                        }
                    />
                </>
            )}
        </Screen>
    );
}
