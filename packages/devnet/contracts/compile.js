// Run `node packages/devnet/contracts/compile.js` after editing a contract.
// The output is checked in because loading solc would add seconds to every start.
import { readFileSync, writeFileSync } from "node:fs";
import solc from "solc";

const OUTPUTS = {
    "Devnet.sol": "bytecode.json",
    "Grantors.sol": "grantors.json",
    "Trap.sol": "trap.json",
};

for (const [source, output] of Object.entries(OUTPUTS)) {
    const content = readFileSync(new URL(source, import.meta.url), "utf8");
    const input = {
        language: "Solidity",
        sources: { [source]: { content } },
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

    const bytecode = Object.entries(contracts[source]).map(
        ([name, { evm }]) => [name, `0x${evm.bytecode.object}`],
    );
    writeFileSync(
        new URL(output, import.meta.url),
        `${JSON.stringify(Object.fromEntries(bytecode), null, 4)}\n`,
    );
}
