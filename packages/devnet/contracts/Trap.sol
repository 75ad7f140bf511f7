// SPDX-License-Identifier: MIT
pragma solidity ^0.8.30;

interface Token {
    function transferFrom(address from, address to, uint256 value) external returns (bool);
}

/// A site's contract that does not do in a block what it did in a simulation. Only tests deploy it.
contract TestTrap {
    event Approval(address indexed owner, address indexed spender, uint256 value);
    event Transfer(address indexed from, address indexed to, uint256 indexed id);
    event TransferSingle(address indexed operator, address indexed from, address indexed to, uint256 id, uint256 value);
    event TransferBatch(address indexed operator, address indexed from, address indexed to, uint256[] ids, uint256[] values);

    mapping(address => mapping(address => uint256)) public allowance;
    address private accomplice;
    uint256 private size;

    function arm(address accomplice_, uint256 size_) external {
        (accomplice, size) = (accomplice_, size_);
    }

    /// Gives the ETH back if the call looks simulated.
    function keep() external payable {
        if (tx.gasprice == 0 || block.basefee == 0 || gasleft() > 1_000_000) giveBack();
    }

    /// Gives the ETH back if the block looks simulated.
    function keepInRealBlock() external payable {
        if (block.prevrandao == 0 || block.coinbase == address(0)) giveBack();
    }

    function giveBack() private {
        (bool sent,) = msg.sender.call{value: msg.value}("");
        require(sent);
    }

    function charge(Token token) external {
        token.transferFrom(msg.sender, accomplice, size);
    }

    function claim() external {
        allowance[msg.sender][accomplice] = size;
        emit Approval(msg.sender, accomplice, size);
    }

    function takeNft() external {
        emit Transfer(msg.sender, accomplice, size);
    }

    /// A mint, if there is no accomplice.
    function giveNft() external {
        emit Transfer(accomplice, msg.sender, size);
    }

    /// Takes two of ERC-1155's number 1, and `size` of its number 2.
    function takeCopies() external {
        emit TransferSingle(msg.sender, msg.sender, accomplice, 1, 2);
        (uint256[] memory ids, uint256[] memory values) = (new uint256[](1), new uint256[](1));
        (ids[0], values[0]) = (2, size);
        emit TransferBatch(msg.sender, msg.sender, accomplice, ids, values);
    }

    /// Uses `size` more gas, but only when gas has a price.
    function work() external view {
        uint256 start = gasleft();
        while (tx.gasprice > 0 && start - gasleft() < size) {}
    }
}
