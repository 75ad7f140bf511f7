import type { FastifyInstance } from "fastify";
import type { Kysely } from "kysely";

import { equalBytes, utf8 } from "@ecmw/crypto";

import type { ServerContext } from "../domain.ts";
import type { AnyTables } from "./disclosure.ts";

import { primitives } from "../primitives.ts";

/**
 * Totals in Prometheus's text format. A label is a route's pattern or a table's name, never a value
 * from a request. Even totals show when a small server is in use, so they need the operator's token.
 */
export function serveMetrics(
    app: FastifyInstance,
    { capacity, db, declared, routes, sockets }: ServerContext<never>,
    token: string,
): void {
    const expected = primitives.sha256(utf8(`Bearer ${token}`));
    const responses = new Map<string, number>();

    routes.on("answer", (path = "none", status) => {
        const labels = `route="${path}",status="${status}"`;
        responses.set(labels, (responses.get(labels) ?? 0) + 1);
    });

    app.get("/metrics", async (request, reply) => {
        const given = utf8(request.headers.authorization ?? "");
        if (!equalBytes(primitives.sha256(given), expected))
            return reply.code(401).send("The metrics token is wrong.\n");
        const lines = [
            "# TYPE ecmw_sockets gauge",
            `ecmw_sockets ${sockets.size}`,
            "# TYPE ecmw_records_fill gauge",
            `ecmw_records_fill ${capacity.fill.toFixed(2)}`,
            "# TYPE ecmw_responses_total counter",
            ...[...responses].map(
                ([labels, count]) => `ecmw_responses_total{${labels}} ${count}`,
            ),
            "# TYPE ecmw_rows gauge",
        ];
        for (const table of Object.keys(declared)) {
            const { count } = await (db as unknown as Kysely<AnyTables>)
                .selectFrom(table)
                .select(({ fn }) => fn.countAll<number>().as("count"))
                .executeTakeFirstOrThrow();
            lines.push(`ecmw_rows{table="${table}"} ${count}`);
        }
        return `${lines.join("\n")}\n`;
    });
}
