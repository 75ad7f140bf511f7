import type { Mutex } from "@ecmw/wire";

import { MAINNET } from "@ecmw/wire/chain";

import type { RandomBytes } from "../primitives.ts";
import type { ChainGateway } from "./gateway.ts";
import type { ChainOptions } from "./options.ts";
import type { OrderStore } from "./orders/orderStore.ts";

import { createFaucet } from "./faucet.ts";
import { HotWallet } from "./hotWallet.ts";
import { MAINNET_FEEDS } from "./mainnetFeeds.ts";
import { createNodeGateway } from "./node/index.ts";
import { localCardProcessor } from "./orders/cardProcessor.ts";
import { OrderService } from "./orders/orderService.ts";

export interface ChainServices {
    gateway: ChainGateway;
    faucet: ((address: string) => Promise<string>) | undefined;
    orders: OrderService | undefined;
}

/** Throws on options that would give real money away. */
export function createServices(
    options: ChainOptions,
    {
        store,
        mutex,
        randomBytes,
    }: { store: OrderStore; mutex: Mutex; randomBytes: RandomBytes },
): ChainServices {
    const { faucetKey, network, onRamp } = options;
    if (
        !network.isTest &&
        (faucetKey !== undefined || onRamp?.processor === "local")
    ) {
        throw new Error(
            `${network.name} is not a test network, so it cannot have a faucet or the local card processor.`,
        );
    }
    const gateway =
        "gateway" in options
            ? options.gateway
            : createNodeGateway({
                  ...(network.chainId === MAINNET.chainId && {
                      feeds: MAINNET_FEEDS,
                  }),
                  ...options,
              });
    const faucet =
        faucetKey === undefined
            ? undefined
            : createFaucet(
                  new HotWallet(faucetKey, network.chainId, gateway),
                  gateway,
                  mutex,
              );
    if (!onRamp) return { gateway, faucet, orders: undefined };

    const wallet = new HotWallet(onRamp.key, network.chainId, gateway);
    if (wallet.address !== network.onRampAddress?.toLowerCase()) {
        throw new Error(
            "The on-ramp key does not belong to the network's on-ramp address.",
        );
    }
    const processor =
        onRamp.processor === "local" ? localCardProcessor : onRamp.processor;
    return {
        gateway,
        faucet,
        orders: new OrderService(
            { store, gateway, network, processor, wallet },
            mutex,
            randomBytes,
        ),
    };
}
