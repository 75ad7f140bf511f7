/* Light and plain, so that nobody takes the site for a part of the app. */
body {
    background: #f6f5f1;
    color: #1c1b19;
    display: flex;
    flex-direction: column;
    font:
        15px/1.4 system-ui,
        sans-serif;
    height: 100vh;
    margin: 0;
}
main {
    align-content: start;
    display: grid;
    flex: 1;
    gap: 8px;
    grid-template-columns: 1fr 1fr;
    overflow: auto;
    padding: 16px;
}
main > :not(button) {
    grid-column: 1 / -1;
    margin: 0;
}
h1 {
    font-size: 22px;
}
main > h2 {
    font-size: 15px;
    padding-top: 8px;
}
dl {
    display: grid;
    gap: 4px 12px;
    grid-template-columns: auto 1fr;
}
dt {
    color: #5c5a55;
}
dd {
    margin: 0;
}
dd,
output {
    font-family: ui-monospace, monospace;
    font-size: 13px;
    line-height: 21px;
    overflow-wrap: anywhere;
}
button {
    background: #fff;
    border: 1px solid #1d4ed8;
    border-radius: 6px;
    color: #1d4ed8;
    font: inherit;
    min-height: 44px;
}
button:active {
    background: #dbe4ff;
}
output {
    background: #e7e5de;
    max-height: 84px;
    overflow: auto;
    padding: 8px 16px;
}
