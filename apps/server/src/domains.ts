import type { TableDeclaration } from "./database/declaration.ts";
import type { Domain } from "./domain.ts";
import type { ServerOptions } from "./options.ts";

import { blobs } from "./blobs/index.ts";
import { chain } from "./chain/index.ts";
import { cluster } from "./cluster/index.ts";
import { communities } from "./communities/index.ts";
import { versionDeclarations } from "./database/declaration.ts";
import { identity } from "./identity/index.ts";
import { pairing } from "./pairing/index.ts";
import { privacy } from "./privacy/index.ts";
import { relay } from "./relay/index.ts";
import { sync } from "./sync/index.ts";

/** In the order in which they migrate and start. */
export const domains: Domain<ServerOptions>[] = [
    cluster,
    identity,
    relay,
    sync,
    pairing,
    communities,
    blobs,
    chain,
    privacy,
];

/** Everything that the server stores. */
export const declaredTables: Record<string, TableDeclaration> =
    Object.fromEntries(
        [...domains.map(({ tables }) => tables), versionDeclarations].flatMap(
            (tables) => Object.entries(tables),
        ),
    );
