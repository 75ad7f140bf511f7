import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAccount, useAppDispatch, useAppSelector } from "@ecmw/store";
import {
    closeSite,
    type SiteRequest,
    type SummaryRow,
} from "@ecmw/store/browser";
import { selectWallet } from "@ecmw/store/wallet";

import {
    Button,
    type Detail,
    DetailPanel,
    Notice,
    PasscodePrompt,
    Sheet,
    singleTap,
    SwitchRow,
} from "../../components";
import { haptics } from "../../lib/haptics";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { space } from "../../theme";
import { AccountPicker } from "../wallet/accounts/AccountPicker";
import { useAccountDetail } from "./useAccountDetail";
import { useReadToEnd } from "./useReadToEnd";

/** A site chooses when the sheet opens, so a tap that was meant for the page must not approve or dismiss it. */
const ARMING_MS = 500;

function toDetail({ alarming, ...row }: SummaryRow): Detail {
    return { ...row, color: alarming ? "danger" : undefined };
}

export function RequestSheet({ request }: { request: SiteRequest }): ReactNode {
    const dispatch = useAppDispatch();
    const { browser } = useAccount();
    const { origin, revision, state, summary } = request;
    // Each of these states belongs to one revision of the request, so a changed summary must be approved again.
    const [armed, setArmed] = useState<number>();
    const [accepted, setAccepted] = useState<number>();
    const [signing, setSigning] = useState<number>();
    const [showsDetails, setShowsDetails] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setArmed(revision), ARMING_MS);
        return () => clearTimeout(timer);
    }, [revision]);

    const selected = useAppSelector((state) => selectWallet(state).address);
    const [chosen, setChosen] = useState(selected);
    const connected = useAppSelector(
        (state) =>
            state.browser.sites.find((site) => site.origin === origin)?.address,
    );
    const isConnecting = request.kind === "connect";
    const account = useAccountDetail(
        isConnecting ? chosen : connected,
        isConnecting,
    );

    const despiteWarnings = accepted === revision;
    async function approve(passcode = ""): Promise<void> {
        await browser.approvals.approve(request, {
            passcode,
            despiteWarnings,
            account: chosen,
        });
        haptics.succeeded();
    }
    const approval = useAsyncCallback(() =>
        request.needsPasscode ? setSigning(revision) : approve(),
    );
    const reject = singleTap(() => browser.approvals.reject(request.id));
    const reading = useReadToEnd();
    const signsText =
        request.kind === "message" || request.kind === "typedData";
    const hasUnread = signsText && state === "ready" && reading.hasMore;

    if (signing === revision) {
        return (
            <PasscodePrompt
                message={`${summary.title}, for ${origin}.`}
                onClose={singleTap(() => setSigning(undefined))}
                onSubmit={approve}
                visible
            />
        );
    }

    const mayApprove =
        state === "ready" &&
        armed === revision &&
        !hasUnread &&
        (despiteWarnings || !request.needsSecondConfirmation);
    return (
        <Sheet
            footer={
                <>
                    {hasUnread && (
                        <Button
                            compact
                            icon="arrow-down"
                            kind="secondary"
                            label="Read to the end"
                            onPress={reading.scrollOn}
                        />
                    )}
                    <View style={styles.choices}>
                        <Button
                            kind="secondary"
                            label="Reject"
                            onPress={reject}
                            style={styles.choice}
                        />
                        <Button
                            busy={approval.busy || state === "preparing"}
                            disabled={!mayApprove}
                            label="Approve"
                            onPress={singleTap(approval.run)}
                            style={styles.choice}
                        />
                    </View>
                    {request.isRepeated && (
                        <Button
                            compact
                            kind="quiet"
                            label="Leave this site"
                            onPress={singleTap(() => dispatch(closeSite()))}
                        />
                    )}
                </>
            }
            onClose={() => {
                if (armed !== undefined) reject();
            }}
            scrollProps={reading.scrollProps}
            title={summary.title}
            visible
        >
            <Notice message={approval.error} tone="error" />
            {summary.warnings.map(({ alarming, message }) => (
                <Notice
                    key={message}
                    message={message}
                    tone={alarming ? "error" : "warning"}
                />
            ))}
            {request.needsSecondConfirmation && (
                <SwitchRow
                    onChange={(on) => setAccepted(on ? revision : undefined)}
                    title="Go on despite the warning"
                    value={despiteWarnings}
                />
            )}
            {isConnecting && (
                <AccountPicker
                    label="Account to connect"
                    onChange={setChosen}
                    value={chosen}
                />
            )}
            <DetailPanel
                rows={[
                    {
                        label: "Site",
                        value: origin,
                        mono: true,
                        testID: "request-origin",
                    },
                    account,
                    ...summary.rows.map(toDetail),
                ]}
            />
            {!!summary.details?.length &&
                (showsDetails ? (
                    <DetailPanel rows={summary.details.map(toDetail)} />
                ) : (
                    <Button
                        compact
                        kind="quiet"
                        label="Show all that is signed"
                        onPress={() => setShowsDetails(true)}
                    />
                ))}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    choices: { flexDirection: "row", gap: space.lg },
    choice: { flex: 1 },
});
