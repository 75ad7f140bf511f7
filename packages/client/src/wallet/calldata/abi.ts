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

/** These variants check the minimum against what really arrives, so a token's transfer fee cannot bypass it. */
export const SWAP_FUNCTIONS = {
    fromEth: "swapExactETHForTokensSupportingFeeOnTransferTokens",
    toEth: "swapExactTokensForETHSupportingFeeOnTransferTokens",
    betweenTokens: "swapExactTokensForTokensSupportingFeeOnTransferTokens",
};

export const router = new Interface([
    `function ${SWAP_FUNCTIONS.fromEth}(uint256 minimumOut, address[] path, address to, uint256 deadline)`,
    `function ${SWAP_FUNCTIONS.toEth}(uint256 amount, uint256 minimumOut, address[] path, address to, uint256 deadline)`,
    `function ${SWAP_FUNCTIONS.betweenTokens}(uint256 amount, uint256 minimumOut, address[] path, address to, uint256 deadline)`,
]);
