import { MINUTE, Refusal, type Route, SECOND } from "@ecmw/wire";
import * as api from "@ecmw/wire/chain";

import type { Handler, RouteCall } from "../http/router.ts";
import type { ChainOptions } from "./options.ts";

import { defineDomain } from "../domain.ts";
import { NodeUnavailable, RpcError } from "./node/index.ts";
import { OrderStore } from "./orders/orderStore.ts";
import {
    orderDeclarations,
    orderMigrations,
    type OrderTables,
} from "./orders/tables.ts";
import { type ChainServices, createServices } from "./services.ts";

export { createFixedGateway } from "./fixedGateway.ts";

export { createNodeGateway, NodeUnavailable } from "./node/index.ts";

function requireOffered<Service>(
    service: Service | undefined,
    what: string,
): Service {
    if (service === undefined)
        throw new Refusal(
            404,
            "not_offered",
            `${what} unavailable on this server.`,
        );
    return service;
}

function unreachable(): Refusal {
    return new Refusal(
        503,
        "unavailable",
        "The server cannot reach the Ethereum network.",
    );
}

export const chain = defineDomain<OrderTables, { chain?: ChainOptions }>({
    name: "chain",
    migrations: orderMigrations,
    tables: orderDeclarations,
    start({ cluster, db, now, options, randomBytes, repeat, routes }) {
        const store = new OrderStore(db, now);
        const services =
            options.chain &&
            createServices(options.chain, {
                store,
                mutex: (task) => cluster.withMutex("hot wallets", task),
                randomBytes,
            });

        services?.gateway.prepare?.().catch(() => undefined);

        function serve<Served extends Route>(
            route: Served,
            handle: (
                body: RouteCall<Served>["body"],
                services: ChainServices,
            ) => ReturnType<Handler<Served>>,
        ): void {
            routes.serve(route, async ({ body, queueFairly }) => {
                if (!services) throw unreachable();
                try {
                    return await queueFairly(() => handle(body, services));
                } catch (error) {
                    throw error instanceof NodeUnavailable ||
                        error instanceof RpcError
                        ? unreachable()
                        : error;
                }
            });
        }

        serve(api.readBalances, (query, { gateway }) =>
            gateway.balances(query),
        );
        serve(api.readPrices, (_, { gateway }) => gateway.prices());
        serve(api.readFee, (_, { gateway }) => gateway.fee());
        serve(api.simulateCall, (query, { gateway }) =>
            gateway.simulate(query),
        );
        serve(api.lookUpTransactions, (query, { gateway }) =>
            gateway.lookUp(query),
        );
        serve(api.searchHistory, (query, { gateway }) =>
            gateway.history(query),
        );
        serve(api.searchApprovals, (query, { gateway }) =>
            gateway.approvals(query),
        );
        serve(api.readAllowances, (query, { gateway }) =>
            gateway.allowances(query),
        );
        serve(api.quoteSwap, (query, { gateway }) => gateway.quote(query));
        serve(api.readChain, (query, { gateway }) => gateway.read(query));
        serve(api.requestTestFunds, async ({ address }, { faucet }) => ({
            hash: await requireOffered(faucet, "Test funds are")(address),
        }));
        serve(
            api.broadcastTransaction,
            async ({ orderId, signed }, { orders, gateway }) => {
                if (
                    orderId !== undefined &&
                    !(await orders?.acceptDeposit(orderId, signed))
                )
                    return { rejection: "order-closed" as const };
                return { rejection: await gateway.broadcast(signed) };
            },
        );

        serve(api.readOrderAvailability, (_, { orders }) => ({
            isOpen: orders !== undefined,
        }));
        serve(api.createOrder, (order, { orders }) =>
            requireOffered(orders, "Buy and Sell are").create(order),
        );
        serve(api.payOrder, ({ id }, { orders }) =>
            requireOffered(orders, "Buy and Sell are").pay(id),
        );
        serve(api.readOrder, ({ id }) => store.progress(id));
        serve(api.forgetOrder, async ({ id }) => {
            await store.forget(id);
            return {};
        });

        repeat(MINUTE, () => store.dropAbandoned());
        const orders = services?.orders;
        if (orders && options.chain)
            repeat(options.chain.network.blockSeconds * SECOND, () =>
                orders.advanceAll(),
            );
    },
});
