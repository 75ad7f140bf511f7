// Run `node packages/devnet/contracts/compile.js` after editing Devnet.sol.
// The output is checked in because loading solc would add seconds to every start.
import { readFileSync, writeFileSync } from "node:fs";
import solc from "solc";

const content = readFileSync(new URL("Devnet.sol", import.meta.url), "utf8");
const input = {
    language: "Solidity",
    sources: { "Devnet.sol": { content } },
    settings: {
        evmVersion: "cancun",
        metadata: { appendCBOR: false },
        optimizer: { enabled: true },
        outputSelection: { "*": { "*": ["evm.bytecode.object"] } },
    },
};
const { contracts, errors = [] } = JSON.parse(
    solc.compile(JSON.stringify(input)),
);
for (const error of errors) console.error(error.formattedMessage);

const bytecode = Object.entries(contracts["Devnet.sol"]).map(
    ([name, { evm }]) => [name, `0x${evm.bytecode.object}`],
);
writeFileSync(
    new URL("bytecode.json", import.meta.url),
    `${JSON.stringify(Object.fromEntries(bytecode), null, 4)}\n`,
);
