<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover"
        />
        <meta name="referrer" content="no-referrer" />
        <meta name="color-scheme" content="dark" />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                background: #000;
                overflow: hidden;
            }
            /* The product is a phone app: a wide window shows it at a phone's width. */
            #root {
                background: #09090b;
                display: flex;
                margin: 0 auto;
                max-width: 480px;
            }
            input,
            textarea {
                outline: none;
            }
            /* Grows with its text, as a phone's input does. */
            textarea {
                field-sizing: content;
            }
            * {
                scrollbar-width: thin;
            }
        </style>
        <script src="/config.js"></script>
    </head>
    <body>
        <noscript>This app needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
