import type { FastifyInstance } from "fastify";

import fastifyStatic from "@fastify/static";
import { resolve } from "node:path";

/** Serves the web build, and the settings that let one build run on any port and network. */
export async function serveWebBuild(
    app: FastifyInstance,
    web: { config: unknown; root: string },
): Promise<void> {
    await app.register(async (scope) => {
        scope.addHook("onRequest", (_, reply, done) => {
            reply.headers({
                "content-security-policy": "frame-ancestors 'none'",
                "referrer-policy": "no-referrer",
            });
            done();
        });
        scope.get("/config.js", (_, reply) =>
            reply
                .type("text/javascript")
                .header("cache-control", "no-store")
                .send(
                    `globalThis.ECMW_CONFIG = ${JSON.stringify(web.config)};`,
                ),
        );
        // pnpm's folder, and so the exported fonts' path, starts with a dot.
        await scope.register(fastifyStatic, {
            dotfiles: "allow",
            root: resolve(web.root),
        });
    });
}
