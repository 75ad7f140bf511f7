import { Contract, parseEther, toQuantity } from "ethers";

import { CONTRACTS } from "@ecmw/devnet";

import { expect } from "../support/index.ts";

/** Signing derives the vault's key, which takes seconds in a browser. */
const SIGNING = { timeout: 60_000 };

export const shown = (person, testId) =>
    person.page.getByTestId(testId).filter({ visible: true });

export const mine = ({ node }, count = 1) =>
    node.send("anvil_mine", [count, 0]);

export async function fund({ node }, address, eth) {
    await node.send("anvil_setBalance", [address, toQuantity(parseEther(eth))]);
    await node.send("evm_mine", []);
}

/** One of the test chain's tokens, which anyone may mint. */
export const token = async ({ node }, name) =>
    new Contract(
        CONTRACTS[name],
        [
            "function mint(address, uint256)",
            "function balanceOf(address) view returns (uint256)",
        ],
        await node.getSigner(0),
    );

export async function confirm(person) {
    await person.press("Confirm");
    await person.enterPasscode();
    await expect(person.field("Passcode")).toBeHidden(SIGNING);
}

export async function chooseAsset(person, symbol) {
    await person
        .button(/ETH Balance/)
        .first()
        .click();
    await person.page.getByRole("radio", { name: symbol }).click();
}
