import assert from "node:assert/strict";

import { startDevnet } from "@ecmw/devnet";
import { PASSCODE, until } from "@ecmw/testkit";

import type { Evidence } from "../evidence.ts";

import { misdeclaredColumns } from "../checks/columns.ts";
import { belongings, remains } from "../checks/remains.ts";
import { unwatched } from "../stage/hosts.ts";
import { startStage } from "../stage/stage.ts";
import { startWalletServer } from "../stage/walletServer.ts";
import {
    letMessagesDisappear,
    meet,
    sendFiles,
    takeBack,
    talk,
} from "./chats.ts";
import {
    becomeFormerMember,
    changeMembers,
    communityBelongings,
    foundCommunities,
    postInChannel,
} from "./communities.ts";
import { browseAndSync, pair } from "./devices.ts";
import { backUp, copyHistory } from "./history.ts";
import { makeMistakes } from "./mishaps.ts";
import { formGroup, moderate, report, setRulesAndPoll } from "./moderation.ts";
import { mailWaits, type Scene } from "./scene.ts";
import { keepBooks, orderByCard, pay } from "./wallet.ts";
import { moveWallet } from "./walletServer.ts";

/** A new feature gets a chapter, which marks all that a person enters and calls `witness`. */
const CHAPTERS = [
    meet,
    pair,
    talk,
    takeBack,
    sendFiles,
    foundCommunities,
    postInChannel,
    setRulesAndPoll,
    report,
    moderate,
    formGroup,
    changeMembers,
    becomeFormerMember,
    browseAndSync,
    pay,
    keepBooks,
    moveWallet,
    orderByCard,
    backUp,
    copyHistory,
    letMessagesDisappear,
    makeMistakes,
];

export interface Outcome {
    evidence: Evidence;
    misdeclared: string[];
    /** Of the deleted account. */
    remains: string[];
}

async function leave(scene: Scene): Promise<string[]> {
    const { ana, cast, cleo, database, linger, mark, witness } = scene;
    const spare = await cast.newPhone("Cleo's spare");
    await spare.setUp(cleo.phrase);
    await cast.enrolled("Cleo", spare);
    cleo.link.incoming = (frame) => (frame.type === "message" ? [] : [frame]);
    await ana.account.chats.send(
        cleo.chatKey,
        mark("a message that is never fetched"),
    );
    await mailWaits(database, [cleo]);
    const hers = [
        ...(await belongings(scene, "Cleo", cleo)),
        ...communityBelongings(cleo, (await witness()).rows),
    ];
    await cleo.client.deleteAccount(PASSCODE);
    await until(() => spare.client.status === "deleted");
    await linger();
    return remains(hers, await witness(), "Cleo's phone");
}

export async function playStory(): Promise<Outcome> {
    await using running = new AsyncDisposableStack();
    const chainRunning = running.use(new AsyncDisposableStack());
    const { chain, node, stop } = await startDevnet({ blockSeconds: 0 });
    chainRunning.defer(stop);
    const stage = running.use(await startStage({ chain }));
    const scene: Scene = {
        ...stage,
        ana: await stage.cast.newPerson("Ana"),
        ben: await stage.cast.newPerson("Ben"),
        cleo: await stage.cast.newPerson("Cleo"),
        mine: (blocks) => unwatched(() => node.send("anvil_mine", [blocks, 0])),
        tablet: await stage.cast.newPhone("Ana's tablet"),
        walletServer: running.use(await startWalletServer(stage.home, chain)),
    };
    for (const chapter of CHAPTERS) await chapter(scene);

    // A failed call to the node names the address that it was about.
    await chainRunning.disposeAsync();
    await assert.rejects(scene.ana.account.wallet.refresh(), /cannot reach/);

    return {
        remains: await leave(scene),
        evidence: {
            ...(await stage.evidence()),
            walletServerHost: new URL(scene.walletServer.url).host,
        },
        misdeclared: await misdeclaredColumns(stage.database),
    };
}
