<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Test site</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="site.css" />
        <script type="module" src="site.js"></script>
    </head>
    <body>
        <main>
            <h1>Test site</h1>
            <p>
                Try the wallet here with play money. For ETH, use Get test funds
                in the Wallet tab.
            </p>
            <dl>
                <dt>Account</dt>
                <dd id="account">Not connected</dd>
                <dt>Visits</dt>
                <dd id="visits"></dd>
            </dl>

            <h2>Connection</h2>
            <button id="connect">Connect wallet</button>
            <button id="disconnect">Disconnect</button>

            <h2>Signatures</h2>
            <button id="message">Sign a message</button>
            <button id="signIn">Sign in</button>
            <button id="foreignSignIn">Sign in elsewhere</button>
            <button id="permit">Unlimited permit</button>

            <h2>Transactions</h2>
            <button id="send">Send 0.001 ETH</button>
            <button id="swap">Swap 0.01 ETH</button>
            <button id="approve">Allow 25 TUSD</button>
            <button id="watch">Suggest a token</button>
        </main>
        <output id="result">Results show here.</output>
    </body>
</html>
