import { PASSCODE, randomUuid, until } from "@ecmw/testkit";

/** A stand-in for the WebView, which holds the page that was last opened. */
export class Tab {
    /** Every message that the bridge handed over, with the origin that it was addressed to. */
    delivered = [];
    #lastId = 0;

    constructor(phone, origin = "https://a.test") {
        this.browser = phone.account.browser;
        this.bridge = this.browser.attach((to, text) =>
            this.delivered.push({ to, ...JSON.parse(text) }),
        );
        this.open(origin);
    }

    get waiting() {
        return this.browser.approvals.waiting;
    }

    /** Returns the reply, `{ result }` or `{ error }`. */
    async ask(method, params) {
        const id = this.send(method, params);
        const { error, result } = await until(() => this.replyTo(id));
        return error ? { error } : { result };
    }

    async approve(answer) {
        const request = await this.sheet();
        await this.browser.approvals.approve(request, {
            passcode: PASSCODE,
            ...answer,
        });
        return request;
    }

    /** Asks and approves. Returns the reply with the summary that was shown. */
    async askAndApprove(method, params) {
        const [reply, { summary }] = await Promise.all([
            this.ask(method, params),
            this.approve(),
        ]);
        return { ...reply, summary };
    }

    async connect() {
        await this.askAndApprove("eth_requestAccounts");
        return this;
    }

    open(origin) {
        this.origin = origin;
        this.page = randomUuid();
        this.post({ type: "hello", url: origin, title: "" });
    }

    post(message, frame) {
        const data = JSON.stringify({ ecmw: 1, page: this.page, ...message });
        this.bridge.receive({
            data,
            url: this.origin,
            isTopFrame: true,
            ...frame,
        });
    }

    replyTo(id) {
        return this.delivered.find((message) => message.id === id);
    }

    send(method, params, frame) {
        this.post(
            { type: "request", id: ++this.#lastId, method, params },
            frame,
        );
        return this.#lastId;
    }

    sheet() {
        return until(() =>
            this.waiting.find(({ state }) => state !== "preparing"),
        );
    }
}
