import { Interface } from "ethers";

export const erc20 = new Interface([
    "function transfer(address to, uint256 amount)",
    "function approve(address spender, uint256 amount)",
    "function allowance(address, address)",
    "function balanceOf(address)",
    "function decimals()",
    "function name()",
    "function symbol()",
]);

export const wrappedEth = new Interface([
    "function deposit()",
    "function withdraw(uint256 amount)",
]);
