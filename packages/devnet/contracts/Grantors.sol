// SPDX-License-Identifier: MIT
pragma solidity ^0.8.30;

/// The allowance side of Uniswap's Permit2, and of an NFT collection. Only tests deploy it.
contract TestGrantor {
    struct Allowance {
        uint160 amount;
        uint48 expiration;
        uint48 nonce;
    }

    event Approval(
        address indexed owner, address indexed token, address indexed spender, uint160 amount, uint48 expiration
    );
    event ApprovalForAll(address indexed owner, address indexed operator, bool approved);

    mapping(address => mapping(address => mapping(address => Allowance))) public allowance;
    mapping(address => mapping(address => bool)) public isApprovedForAll;

    function approve(address token, address spender, uint160 amount, uint48 expiration) external {
        allowance[msg.sender][token][spender] = Allowance(amount, expiration, 0);
        emit Approval(msg.sender, token, spender, amount, expiration);
    }

    function setApprovalForAll(address operator, bool approved) external {
        isApprovedForAll[msg.sender][operator] = approved;
        emit ApprovalForAll(msg.sender, operator, approved);
    }
}

/// Logs approvals that nobody gave, and may stand by them when it is asked.
contract TestForger {
    event Approval(address indexed owner, address indexed spender, uint256 value);

    uint256 private answer;

    function forge(address owner, uint160 firstSpender, uint160 count, uint256 answer_) external {
        answer = answer_;
        for (uint160 i = 0; i < count; i++) emit Approval(owner, address(firstSpender + i), 1);
    }

    function allowance(address, address) external view returns (uint256) {
        return answer;
    }
}
