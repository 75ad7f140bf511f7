import type { ReactNode } from "react";

import { useAppSelector, useClient } from "@ecmw/store";
import { mayManage } from "@ecmw/store/communities";

import { Notice, Screen } from "../../components";
import { bidiIsolate } from "../../lib/format";
import { BulletList } from "./BulletList";
import { FundsWarning } from "./FundsWarning";
import { IrreversibleButton } from "./IrreversibleButton";

const ERASED = [
    "On the server: your account, devices, waiting mail and synced data.",
    "The communities and groups that you own, and your name and chat key in all others, also those that you have left.",
    "On this device: your keys, messages, contacts and bookmarks.",
    "On your other devices, once they connect: all but the recovery phrase.",
];

const KEPT = [
    "Your funds, on the chain. The recovery phrase still opens them.",
    "What other people have received from you, and their posts that answer or mention you.",
    "Encrypted messages, posts and files that you sent stay on the server for up to 30 days, since it cannot tell that they are yours. A pinned post stays until it is unpinned.",
    "In each community, a key without your name, by which members check those posts or keep a ban. An owner who removed you keeps your name.",
];

export function DeleteAccountScreen(): ReactNode {
    const client = useClient();
    const owned = useAppSelector(({ communities }) => communities.list)
        .filter(mayManage)
        .map(({ name }) => bidiIsolate(name));
    return (
        <Screen
            footer={
                <IrreversibleButton
                    label="Delete my account"
                    message="Entering your passcode deletes the account and erases this device."
                    onSubmit={(passcode) => client.deleteAccount(passcode)}
                />
            }
            title="Delete my account"
        >
            <FundsWarning />
            {owned.length > 0 && (
                <Notice
                    message={`You own ${owned.join(", ")}. Deleting your account ends ${owned.length === 1 ? "it" : "them"} for every member.`}
                    tone="warning"
                />
            )}
            <BulletList kind="loss" points={ERASED} title="What is deleted" />
            <BulletList kind="plain" points={KEPT} title="What stays" />
        </Screen>
    );
}
