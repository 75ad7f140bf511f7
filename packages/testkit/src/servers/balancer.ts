import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

const LOOPBACK = "127.0.0.1";

export interface Balancer extends AsyncDisposable {
    /** Breaks the connections that `choose` picks, wherever their bytes have got to. */
    cut: (choose?: () => boolean) => void;
    url: string;
}

export async function freePort(): Promise<number> {
    await using probe = createServer().listen(0, LOOPBACK);
    await once(probe, "listening");
    return (probe.address() as AddressInfo).port;
}

/** One address for several servers on loopback, which take new connections in turn. The list may change. */
export async function startBalancer(
    serverUrls: string[],
    port = 0,
): Promise<Balancer> {
    const clients = new Set<Socket>();
    let accepted = 0;
    const listener = createServer({ noDelay: true }, (client) => {
        const target = serverUrls[accepted++ % serverUrls.length];
        if (target === undefined) return void client.destroy();
        const server = connect({
            host: LOOPBACK,
            noDelay: true,
            port: Number(new URL(target).port),
        });
        clients.add(client);
        pipeline(client, server, client, () => clients.delete(client));
    }).listen(port, LOOPBACK);
    await once(listener, "listening");
    const cut = (choose = (): boolean => true): void => {
        for (const client of clients) if (choose()) client.destroy();
    };
    return {
        cut,
        url: `http://${LOOPBACK}:${(listener.address() as AddressInfo).port}`,
        async [Symbol.asyncDispose]() {
            cut();
            await listener[Symbol.asyncDispose]();
        },
    };
}
