import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import type { RecoveryPhrase } from "@ecmw/store/session";

import { useClient } from "@ecmw/store";

import {
    Button,
    DetailPanel,
    Notice,
    PasscodeEntry,
    Screen,
    Text,
} from "../../components";
import { useForeground } from "../../lib/useForeground";
import { PhraseGrid } from "../onboarding/PhraseGrid";

export function ExportPhraseScreen(): ReactNode {
    const navigation = useNavigation();
    const client = useClient();
    const [recovery, setRecovery] = useState<RecoveryPhrase>();
    // The phrase is hidden when the app is left, so that the next person to open it cannot see it.
    if (!useForeground() && recovery) setRecovery(undefined);

    return (
        <Screen
            footer={
                recovery && (
                    <Button label="Done" onPress={() => navigation.goBack()} />
                )
            }
            title="Recovery phrase"
        >
            <Notice
                message="Whoever has these words has your identity and your funds. No site, contact or support desk ever needs them."
                tone="warning"
            />
            {recovery ? (
                <>
                    <PhraseGrid phrase={recovery.phrase} />
                    {!!recovery.passphrase && (
                        <DetailPanel
                            rows={[
                                {
                                    label: "Passphrase",
                                    mono: true,
                                    value: `“${recovery.passphrase}”`,
                                    note: "The words alone open another wallet. Keep this too, without the quotation marks.",
                                },
                            ]}
                        />
                    )}
                </>
            ) : (
                <>
                    <Text color="muted">
                        Check that nobody can see your screen, then enter your
                        passcode.
                    </Text>
                    <PasscodeEntry
                        onSubmit={async (passcode) =>
                            setRecovery(
                                await client.vault.revealPhrase(passcode),
                            )
                        }
                    />
                </>
            )}
        </Screen>
    );
}
