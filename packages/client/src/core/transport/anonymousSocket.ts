import type { Signer } from "@ecmw/wire";

import { sign } from "@ecmw/crypto";

import type { RouteRequest, ServerAddress } from "./caller.ts";

import { CarrierSocket, type SocketPlatform } from "./carrierSocket.ts";

/** For mail to other people, look-ups of them, and communities. It never signs in, and is given no key of the account. */
export class AnonymousSocket extends CarrierSocket<"anonymous"> {
    constructor(platform: SocketPlatform, server: ServerAddress) {
        super(platform, server, "anonymous");
    }

    protected onChallenge(): void {
        this.becomeReady();
    }

    protected sign(
        { member }: RouteRequest,
        label: string,
        transcript: Uint8Array,
    ): Omit<Signer, "origin"> {
        if (!member) throw new Error("This route needs a member key.");
        return {
            key: member.publicKey,
            signature: sign(
                this.platform.primitives,
                member.secret,
                label,
                transcript,
            ),
        };
    }
}
