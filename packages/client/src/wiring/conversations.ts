import type { Primitives } from "@ecmw/crypto";

import type { Database } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Sync } from "../core/sync/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { AccountSocket, Http } from "../core/transport/index.ts";

import {
    ANNOTATION_KINDS,
    Annotations,
    Changes,
    type Chats,
    ConversationDeleter,
    DisappearingTimers,
    Drafts,
    Edits,
    ExpirySweeper,
    FileDeleter,
    Files,
    type History,
    Retractions,
} from "../conversations/index.ts";

interface Deps {
    accountSecret: Uint8Array;
    chats: Chats;
    clock: Clock;
    db: Database;
    history: History;
    http: Http;
    ownKey: string;
    primitives: Primitives;
    socket: AccountSocket;
    sync: Sync;
    tasks: Tasks;
}

interface ConversationServices {
    annotations: Annotations;
    conversationDeleter: ConversationDeleter;
    drafts: Drafts;
    edits: Edits;
    expirySweeper: ExpirySweeper;
    files: Files;
    retractions: Retractions;
    timers: DisappearingTimers;
}

/** Makes what works on messages in chats and channels alike. */
export function wireConversations(deps: Deps): ConversationServices {
    const withChanges = { ...deps, changes: new Changes(deps) };
    const annotations = new Annotations(withChanges);
    for (const kind of ANNOTATION_KINDS) annotations.register(kind);
    const conversationDeleter = new ConversationDeleter(deps);
    const edits = new Edits(withChanges);
    const files = new Files({ ...deps, deleter: new FileDeleter(deps) });
    return {
        annotations,
        conversationDeleter,
        drafts: new Drafts({ ...deps, files }),
        edits,
        files,
        retractions: new Retractions(withChanges),
        timers: new DisappearingTimers(withChanges),
        expirySweeper: new ExpirySweeper(deps),
    };
}
