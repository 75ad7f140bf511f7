import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useCallback } from "react";

import { useAppDispatch, useAppSelector } from "@ecmw/store";
import { countContactedHosts } from "@ecmw/store/privacy";
import { selectWallet } from "@ecmw/store/wallet";

import { Row, Screen, Section } from "../../components";
import { countOf } from "../../lib/countOf";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { BulletList } from "./BulletList";

const CANNOT = [
    "Read your messages, files, names or contacts. It has no phone number, email address or analytics.",
    "Tell from any request whom you write to, which communities you are in or which wallet is yours. Those go by connections that never sign in.",
];

const CAN = [
    "See your network (IP) address, when you are online, how many devices you have, and roughly how much is sent. It writes no address down.",
    "Guess which connections are yours, from their address, timing and receipts, if it was altered to watch. A VPN or Tor hides only the address.",
    "See the wallet addresses that the app asks about, unless you choose another wallet server.",
];

export function PrivacyScreen(): ReactNode {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const hosts = useAppSelector((state) => state.privacy.hosts);
    const chatHost = useAppSelector(
        (state) => new URL(state.session.serverUrl).host,
    );
    const walletHost = useAppSelector(
        (state) => new URL(selectWallet(state).server.url).host,
    );
    const roles = new Map([
        [walletHost, "Your wallet server"],
        [
            chatHost,
            chatHost === walletHost ? "Your server" : "Your chat server",
        ],
    ]);
    // The wallet server is listed before the wallet has had a reason to call it.
    const listed = hosts.some(({ host }) => host === walletHost)
        ? hosts
        : [...hosts, { count: 0, host: walletHost }];
    useFocusEffect(
        useCallback(() => dispatch(countContactedHosts()), [dispatch]),
    );

    return (
        <Screen title="Privacy">
            <BulletList
                kind="assured"
                points={CANNOT}
                title="The server cannot"
            />
            <BulletList kind="limit" points={CAN} title="The server can" />
            <Row
                icon="eye-outline"
                onPress={() => navigation.navigate("ServerData")}
                subtitle="Its real records, and the guarantee's limits"
                title="What the server knows about me"
            />
            <Section
                note="Counted on this device since the app started. Sites that you open in the browser make their own connections, which are not recorded."
                title="Hosts this app has contacted"
            >
                {listed.map(({ count, host }) => (
                    <Row
                        icon="server-outline"
                        key={host}
                        subtitle={`${roles.get(host) ?? "Not your server"} · ${countOf(count, "request")}`}
                        testID="contacted-host"
                        title={host}
                    />
                ))}
            </Section>
            <Section title="Leave">
                <Row
                    danger
                    icon="phone-portrait-outline"
                    onPress={() => navigation.navigate("EraseDevice")}
                    title="Erase this device"
                />
                <Row
                    danger
                    icon="trash-outline"
                    onPress={() => navigation.navigate("DeleteAccount")}
                    title="Delete my account"
                />
            </Section>
        </Screen>
    );
}
