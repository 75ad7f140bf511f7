import { expect, it } from "vitest";

import { toHex } from "@ecmw/crypto";

import { hashOfId, openOutcome } from "../orders/outcome.ts";

const ID = "07".repeat(16);
const SEALED = Buffer.from(
    "ASpttbxu4/IKhRnTgZLaMmacDRJKOiKyhvvNV1fr53TVsX9F4oAbJjqbZTsM8wekX1SuOazG+gsoBqHnOoi0M6C1Kq5UF763LhprOml+bTD2NLALq2rID9fSzUwUQTFgoApsHRr/RFQQ+revHlBvALXig8HQzEfI1/g1sYtYTK5j5e+KGkdBguBi6yA6zgpIEgAfVOvPQTWg5XyQ0NyMojpfVbIE3Qd/7phJZ/tzRbpI16BIVrDo0tyXGbuL/ECRsxWeHcoZqW0uwJL6etnBfK49+NZmwDovXM/PpDPajEMzApdkHcaPRTER4kPjShm8yNYFYC5qpy0dT73W6qqsqjfP/NmsPPXXRUwsdZ3nw9kwFbh7I1J3pnq0+t5K",
    "base64",
);

it("finds and opens an outcome that the first release sealed, with its order's id only", () => {
    expect(toHex(hashOfId(ID))).toBe(
        "03d5299efe7ab62d68c1f050b2933a7956b63ef67d87dfe5c69eb10bdf97cd5d",
    );
    expect(openOutcome(ID, SEALED)).toEqual({
        status: "delivered",
        txHash: `0x${"ab".repeat(32)}`,
    });
    expect(openOutcome("08".repeat(16), SEALED)).toBeNull();
});
