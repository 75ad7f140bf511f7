import { ContractFactory, type Signer } from "ethers";

import bytecode from "../../contracts/grantors.json" with { type: "json" };

const ABIS = {
    TestForger: [
        "function forge(address owner, uint160 firstSpender, uint160 count, uint256 answer)",
    ],
    TestGrantor: [
        "function approve(address token, address spender, uint160 amount, uint48 expiration)",
        "function setApprovalForAll(address operator, bool approved)",
    ],
};

/** Deploys a contract of `Grantors.sol`, which keep or forge allowances. */
export function deployGrantor(
    name: keyof typeof ABIS,
    signer: Signer,
): ReturnType<ContractFactory["deploy"]> {
    return new ContractFactory(ABIS[name], bytecode[name], signer).deploy();
}
