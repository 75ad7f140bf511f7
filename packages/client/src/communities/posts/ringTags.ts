import {
    postRingKeys,
    type PostRingKeys,
    ringNameOf,
    sealPostRing,
} from "@ecmw/crypto/communities";

import type { Content } from "../../conversations/index.ts";
import type { MemberCredentials } from "../formats/sealing.ts";

import { tokenOf } from "../formats/post.ts";
import { memberTagOf } from "../members/names.ts";
import { type CommunityState, postRulesOf } from "../state/communityState.ts";

/** Makes one member's ring tags during one epoch, and the keys with which their locked app reads those of others. */
export class RingTags {
    readonly keys: PostRingKeys;
    readonly ownName: string;
    readonly #credentials: MemberCredentials;
    readonly #epochKey: Uint8Array;

    constructor(credentials: MemberCredentials, state: CommunityState) {
        const { keys, primitives, self } = credentials;
        const current = postRulesOf(state).epochKey;
        const first = state.epochs[0]?.key ?? current;
        this.#credentials = credentials;
        this.#epochKey = current;
        this.keys = postRingKeys(primitives, keys.root, { current, first });
        this.ownName = this.nameOf(memberTagOf(primitives, self.chatKey));
    }

    nameOf(memberTag: string): string {
        return ringNameOf(
            this.#credentials.primitives,
            this.#epochKey,
            memberTag,
        );
    }

    /** Only a message rings, and no reaction, edit or deletion. */
    of(content: Content): { ring?: Uint8Array } {
        if (content.body === null) return {};
        const { keys, primitives } = this.#credentials;
        return {
            ring: sealPostRing(primitives, this.keys, {
                author: keys.signing.publicKey,
                mentions:
                    content.mentions?.map(({ tag }) => this.nameOf(tag)) ?? [],
                name: this.ownName,
                token: tokenOf(this.#credentials, content).token,
            }),
        };
    }
}
