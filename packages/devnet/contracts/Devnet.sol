// SPDX-License-Identifier: MIT
pragma solidity ^0.8.30;

/// An ERC-20 token that can copy the habits of well-known mainnet tokens. Anyone may mint it.
contract TestToken {
    enum Quirk {
        None,
        // As USDT: no return values, and an allowance must go to 0 before it changes.
        // As MKR: name and symbol are bytes32.
        Legacy,
        // As ZRX: a transfer that cannot be made returns false instead of reverting.
        ReturnsFalse,
        // 1 % of each transfer is burnt on the way.
        TakesFee
    }

    event Transfer(address indexed from, address indexed to, uint256 value);
    event Approval(address indexed owner, address indexed spender, uint256 value);

    uint8 public immutable decimals;
    Quirk private immutable quirk;
    string private tokenName;
    string private tokenSymbol;
    uint256 public totalSupply;
    mapping(address => uint256) public balanceOf;
    mapping(address => mapping(address => uint256)) public allowance;
    mapping(address => bool) public frozen;

    constructor(string memory name_, string memory symbol_, uint8 decimals_, Quirk quirk_) {
        (tokenName, tokenSymbol, decimals, quirk) = (name_, symbol_, decimals_, quirk_);
    }

    function name() external view returns (string memory) {
        return text(tokenName);
    }

    function symbol() external view returns (string memory) {
        return text(tokenSymbol);
    }

    function mint(address to, uint256 value) external {
        totalSupply += value;
        balanceOf[to] += value;
        emit Transfer(address(0), to, value);
    }

    function freeze(address holder) external {
        frozen[holder] = true;
    }

    function approve(address spender, uint256 value) external returns (bool) {
        require(quirk != Quirk.Legacy || value == 0 || allowance[msg.sender][spender] == 0);
        allowance[msg.sender][spender] = value;
        emit Approval(msg.sender, spender, value);
        return success();
    }

    function transfer(address to, uint256 value) external returns (bool) {
        return move(msg.sender, to, value);
    }

    function transferFrom(address from, address to, uint256 value) external returns (bool) {
        require(allowance[from][msg.sender] >= value, "allowance too low");
        allowance[from][msg.sender] -= value;
        return move(from, to, value);
    }

    function move(address from, address to, uint256 value) private returns (bool) {
        if (quirk == Quirk.ReturnsFalse && (frozen[to] || balanceOf[from] < value)) return false;
        require(!frozen[to], "recipient is frozen");
        require(balanceOf[from] >= value, "balance too low");
        uint256 fee = quirk == Quirk.TakesFee ? value / 100 : 0;
        balanceOf[from] -= value;
        balanceOf[to] += value - fee;
        totalSupply -= fee;
        emit Transfer(from, to, value - fee);
        if (fee > 0) emit Transfer(from, address(0), fee);
        return success();
    }

    function success() private view returns (bool) {
        if (quirk == Quirk.Legacy) {
            assembly {
                return(0, 0)
            }
        }
        return true;
    }

    function text(string memory value) private view returns (string memory) {
        if (quirk == Quirk.Legacy) {
            assembly {
                return(add(value, 32), 32)
            }
        }
        return value;
    }
}

/// The reading side of a Chainlink aggregator. It is always fresh until `set` gives it a date.
contract TestFeed {
    uint8 public constant decimals = 8;
    int256 private answer;
    uint256 private updatedAt;

    constructor(int256 answer_) {
        answer = answer_;
    }

    function set(int256 answer_, uint256 updatedAt_) external {
        (answer, updatedAt) = (answer_, updatedAt_);
    }

    function latestRoundData() external view returns (uint80, int256, uint256, uint256, uint80) {
        uint256 time = updatedAt == 0 ? block.timestamp : updatedAt;
        return (1, answer, time, time, 1);
    }
}

/// A contract wallet: receiving ETH costs more than 21,000 gas, and paying out is an internal call.
contract TestSafe {
    uint256 public received;

    receive() external payable {
        received += msg.value;
    }

    function pay(address to, uint256 value) external {
        (bool sent,) = to.call{value: value}("");
        require(sent, "not sent");
    }
}

interface V3Factory {
    function createPool(address, address, uint24) external returns (V3Pool);
}

interface V3Pool {
    function token0() external view returns (address);
    function token1() external view returns (address);
    function tickSpacing() external view returns (int24);
    function slot0() external view returns (uint160, int24);
    function initialize(uint160) external;
    function mint(address, int24, int24, uint128, bytes calldata) external;
}

/// Opens Uniswap v3 pools. It mints the test tokens that a pool asks for, and wraps the ETH that it was sent.
contract TestLiquidity {
    V3Factory private immutable factory;
    address private immutable wrappedEth;

    constructor(V3Factory factory_, address wrappedEth_) {
        (factory, wrappedEth) = (factory_, wrappedEth_);
    }

    /// The liquidity reaches about `ticks` to either side of the price.
    function open(address token0, address token1, uint24 fee, uint160 sqrtPriceX96, uint128 liquidity, int24 ticks)
        external
        payable
    {
        V3Pool pool = factory.createPool(token0, token1, fee);
        pool.initialize(sqrtPriceX96);
        (, int24 tick) = pool.slot0();
        int24 step = pool.tickSpacing();
        pool.mint(address(this), (tick - ticks) / step * step, (tick + ticks) / step * step, liquidity, "");
    }

    function uniswapV3MintCallback(uint256 owed0, uint256 owed1, bytes calldata) external {
        pay(V3Pool(msg.sender).token0(), owed0);
        pay(V3Pool(msg.sender).token1(), owed1);
    }

    function pay(address token, uint256 amount) private {
        if (token != wrappedEth) return TestToken(token).mint(msg.sender, amount);
        (bool wrapped,) = token.call{value: amount}(abi.encodeWithSignature("deposit()"));
        require(wrapped && TestToken(token).transfer(msg.sender, amount), "not paid");
    }
}
