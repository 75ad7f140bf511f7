import { ContractFactory, type Signer } from "ethers";

import bytecode from "../../contracts/trap.json" with { type: "json" };

const ABI = [
    "function arm(address accomplice, uint256 size)",
    "function keep() payable",
    "function keepInRealBlock() payable",
    "function charge(address token)",
    "function claim()",
    "function takeNft()",
    "function giveNft()",
    "function takeCopies()",
    "function work()",
];

/** Deploys `Trap.sol`, a contract that tries to fool the wallet's simulation. */
export function deployTrap(
    signer: Signer,
): ReturnType<ContractFactory["deploy"]> {
    return new ContractFactory(ABI, bytecode.TestTrap, signer).deploy();
}
