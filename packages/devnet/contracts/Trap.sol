// SPDX-License-Identifier: MIT
pragma solidity ^0.8.30;

interface Token {
    function transferFrom(address from, address to, uint256 value) external returns (bool);
}

/// A site's contract that does not do in a block what it did in a simulation. Only tests deploy it.
contract TestTrap {
    event Approval(address indexed owner, address indexed spender, uint256 value);

    mapping(address => mapping(address => uint256)) public allowance;
    address private accomplice;
    uint256 private size;

    function arm(address accomplice_, uint256 size_) external {
        (accomplice, size) = (accomplice_, size_);
    }

    /// Gives the ETH back if the call looks simulated.
    function keep() external payable {
        if (tx.gasprice == 0 || block.basefee == 0 || gasleft() > 1_000_000) {
            (bool sent,) = msg.sender.call{value: msg.value}("");
            require(sent);
        }
    }

    function charge(Token token) external {
        token.transferFrom(msg.sender, accomplice, size);
    }

    function claim() external {
        allowance[msg.sender][accomplice] = size;
        emit Approval(msg.sender, accomplice, size);
    }

    /// Uses `size` more gas, but only when gas has a price.
    function work() external view {
        uint256 start = gasleft();
        while (tx.gasprice > 0 && start - gasleft() < size) {}
    }
}
