import { expect, it } from "vitest";

import { until } from "@ecmw/testkit";

import { kindsOf, useChain } from "./support.ts";

const R = "0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed";
const r = R.toLowerCase();
const chain = useChain();

it("names an address, warns of its lookalike, and keeps in step on two devices", async () => {
    const world = await chain.world();
    const ana = await chain.holder(world);
    const { addressBook } = ana.phone.account;
    const lookalike = `0x5aae${"0".repeat(32)}eaed`;
    expect(kindsOf(await ana.prepare(lookalike, 1n))).toEqual([]);

    await addressBook.save(` eth:${R}\n`, " Landlord ");
    expect(ana.wallet.view.names).toEqual({ [r]: "Landlord" });
    const [warning] = (await ana.prepare(lookalike, 1n)).warnings;
    expect(warning).toMatchObject({
        kind: "lookalike",
        severe: true,
        message: expect.stringContaining("Landlord"),
    });

    const tablet = (await world.newPerson({ phrase: ana.phone.phrase }))
        .account;
    await until(() => tablet.addressBook.all.length > 0);
    await tablet.addressBook.save(R, "Rent");
    await until(() => ana.wallet.view.names[r] === "Rent");
    await addressBook.remove(r);
    await until(() => tablet.addressBook.all.length === 0);
});

it("refuses what could not be told apart or paid", async () => {
    const ana = await chain.holder(await chain.world());
    const { addressBook } = ana.phone.account;
    const other = `0x${"7".repeat(40)}`;
    await addressBook.save(R, "Landlord");
    await expect(addressBook.save(other, "LANDLORD")).rejects.toThrow(
        /has that name/,
    );
    await expect(addressBook.save(other, "\u200b")).rejects.toThrow(
        /Enter a name/,
    );
    await expect(addressBook.save(`base:${other}`, "Shop")).rejects.toThrow(
        /for Base/,
    );
    await expect(addressBook.save(ana.address, "Me")).rejects.toThrow(
        /your own/,
    );
    expect(addressBook.all).toEqual([{ address: r, name: "Landlord" }]);
});
