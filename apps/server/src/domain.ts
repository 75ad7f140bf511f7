import type { Kysely } from "kysely";

import type { Clock } from "@ecmw/wire";

import type { Cluster } from "./cluster/cluster.ts";
import type { TableDeclaration } from "./database/declaration.ts";
import type { Engine } from "./database/engine.ts";
import type { Migration } from "./database/migrate.ts";
import type { Router } from "./http/router.ts";
import type { ServerOptions } from "./options.ts";
import type { RandomBytes } from "./primitives.ts";
import type { SocketHub } from "./socket/hub.ts";

export interface ServerContext<Tables> {
    clock: Clock;
    cluster: Cluster<Tables>;
    db: Kysely<Tables>;
    /** Every domain's tables, by name. */
    declared: Record<string, TableDeclaration>;
    engine: Engine["name"];
    now: () => number;
    onClose: (close: () => Promise<void> | void) => void;
    options: ServerOptions;
    randomBytes: RandomBytes;
    /** Runs a task in every process, at start and then at this interval, until the server closes. */
    repeat: (intervalMs: number, task: () => Promise<void>) => void;
    routes: Router;
    sockets: SocketHub;
}

export interface Domain {
    /** In order. A released migration never changes. */
    migrations: Migration[];
    name: string;
    start: (context: ServerContext<never>) => Promise<void> | void;
    tables: Record<string, TableDeclaration>;
}

/** Every column of `Tables` must be declared, with why it is stored and when it goes. */
export function defineDomain<Tables>(domain: {
    migrations: Migration[];
    name: string;
    start: (context: ServerContext<Tables>) => Promise<void> | void;
    tables: {
        [Name in keyof Tables]?: TableDeclaration<keyof Tables[Name] & string>;
    };
}): Domain {
    return domain as unknown as Domain;
}
