import type { Phone } from "@ecmw/testkit";

import { memberships } from "@ecmw/client/communities";
import { memberKeys } from "@ecmw/crypto/communities";

import type { Moment, Row } from "../evidence.ts";
import type { Stage } from "../stage/stage.ts";

import { findSecrets, type Secret, secret } from "../search.ts";
import { distinctiveValues, rowsAbout } from "./ties.ts";

/** Call it before the deletion. It gives all that the server and the phone hold of the account, encrypted or not. */
export async function belongings(
    stage: Stage,
    name: string,
    phone: Phone,
): Promise<Secret[]> {
    const { rows } = await stage.witness();
    const account = stage.cast.subjects.filter(
        (subject) => subject.name === `${name}'s account`,
    );
    const records = phone.sqlite
        .prepare<[], Buffer[]>("select key, substr(value, -16) from records")
        .raw()
        .all();
    return [
        ...account,
        ...rowsAbout(account, rows).flatMap(distinctiveValues),
        secret("a record of the phone's", ...records.flat()),
        secret(
            "the phone's vault",
            ...[...phone.keystore.values()].filter(
                (entry) => entry.length > 100,
            ),
        ),
    ];
}

/** The account's cards on the server. It derives a key for every community there, so it owes nothing to what the app remembers. */
export function memberCards(
    { account, primitives }: Phone,
    rows: Row[],
): Secret[] {
    const ownerSalts = new Map(
        account.db.all(memberships).map(({ id, salt }) => [id, salt]),
    );
    return rows
        .filter(({ cells: { community: id, member_key: key } }) => {
            if (typeof id !== "string" || !(key instanceof Buffer))
                return false;
            const { signing } = memberKeys(
                primitives,
                account.self.accountSecret,
                ownerSalts.get(id) ?? id,
            );
            return key.equals(signing.publicKey);
        })
        .flatMap(distinctiveValues)
        .filter(({ name }) => /\.(card|request)$/.test(name));
}

export function remains(
    before: Secret[],
    { deviceFiles, rows, serverFiles }: Moment,
    phoneName: string,
): string[] {
    return findSecrets(before, [
        ...serverFiles,
        ...rows,
        ...deviceFiles.filter(({ name }) => name.includes(phoneName)),
    ]);
}
