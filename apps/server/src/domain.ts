import type { Kysely, Selectable } from "kysely";

import type { Clock } from "@ecmw/wire";

import type { Capacity } from "./capacity/capacity.ts";
import type { Cluster } from "./database/cluster.ts";
import type { TableDeclaration } from "./database/declaration.ts";
import type { Engine } from "./database/engine.ts";
import type { Migration } from "./database/migrate.ts";
import type { Router } from "./http/router.ts";
import type { RandomBytes } from "./primitives.ts";
import type { SocketHub } from "./socket/hub.ts";

export interface ServerContext<Tables, Options = object> {
    /** Whatever adds to the database is charged to it first. */
    capacity: Capacity;
    clock: Clock;
    cluster: Cluster<Tables>;
    db: Kysely<Tables>;
    /** Every domain's tables, by name. */
    declared: Record<string, TableDeclaration>;
    engine: Engine["name"];
    now: () => number;
    onClose: (close: () => Promise<void> | void) => void;
    /** The server's options, of which a domain declares the ones that it reads. */
    options: Options;
    randomBytes: RandomBytes;
    /** Runs a task in every process, at start and then at this interval, until the server closes. */
    repeat: (intervalMs: number, task: () => Promise<void>) => void;
    routes: Router;
    sockets: SocketHub;
}

export interface Domain<Options = object> {
    /** In order. A released migration never changes. */
    migrations: Migration[];
    name: string;
    start: (context: ServerContext<never, Options>) => Promise<void> | void;
    tables: Record<string, TableDeclaration>;
}

/** Every column of `Tables` must be declared, with why it is stored and when it goes. A number also says how it reads. */
export function defineDomain<Tables, Options = object>(domain: {
    migrations: Migration[];
    name: string;
    start: (context: ServerContext<Tables, Options>) => Promise<void> | void;
    tables: {
        [Name in keyof Tables]?: TableDeclaration<Selectable<Tables[Name]>>;
    };
}): Domain<Options> {
    return domain as unknown as Domain<Options>;
}
