/** The history of the web build's frame. Another origin's own history can be neither read nor moved. */
export class FrameHistory {
    #index = -1;
    /** A link led from the current entry to a page that does not tell its address. */
    #isAway = false;
    #urls: string[] = [];
    /** A page that moves on before it is used is a redirect. Going back to it would only come forward again. */
    #wasUsed = false;

    get canGoBack(): boolean {
        return this.#isAway || this.#index > 0;
    }

    get canGoForward(): boolean {
        return !this.#isAway && this.#index < this.#urls.length - 1;
    }

    add(url: string): void {
        if (url !== this.#urls[this.#index])
            this.#urls = [...this.#urls.slice(0, ++this.#index), url];
        this.#enter();
    }

    /** The page itself has moved. */
    arrived(url: string, replaces = false): void {
        if (url === this.#urls[this.#index]) this.#isAway = false;
        else if (this.#isAway || (this.#wasUsed && !replaces)) this.add(url);
        else this.#replace(url);
    }

    arrivedAtUnknown(): void {
        this.#isAway ||= this.#wasUsed;
    }

    markUsed(): void {
        this.#wasUsed = true;
    }

    /** Returns the URL to open, if there is one that far away. */
    move(steps: number): string | undefined {
        const index = this.#index + (this.#isAway ? 0 : steps);
        const url = this.#urls[index];
        if (url === undefined) return undefined;
        this.#index = index;
        this.#enter();
        return url;
    }

    #enter(): void {
        this.#isAway = false;
        this.#wasUsed = false;
    }

    #replace(url: string): void {
        const before = this.#urls.slice(0, this.#index);
        const after = this.#urls.slice(this.#index + 1);
        if (before.at(-1) === url) before.pop();
        if (after[0] === url) after.shift();
        this.#urls = [...before, url, ...after];
        this.#index = before.length;
        this.#enter();
    }
}
