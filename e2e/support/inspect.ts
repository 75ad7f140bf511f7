import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

import type { Person } from "./Person.ts";

const SMALL_PHONE = { height: 568, width: 320 };
const LARGE_TEXT = 1.5;

/** A page has no system text size, so this scales each text as a phone would. Titles grow less there; tabs and icons stay. */
function scaleText(scale) {
    const texts = [
        ...document.querySelectorAll("[dir], input, textarea"),
    ].filter(
        (element) =>
            !element.parentElement.closest(
                "[role=tablist], [aria-hidden=true]",
            ),
    );
    const sizes = texts.map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return [parseFloat(fontSize), parseFloat(lineHeight)];
    });
    const before = texts.map((element) => element.style.cssText);
    for (const [index, element] of texts.entries()) {
        const [fontSize, lineHeight] = sizes[index];
        const factor = fontSize >= 28 ? Math.min(scale, 1.3) : scale;
        element.style.fontSize = `${fontSize * factor}px`;
        if (lineHeight) element.style.lineHeight = `${lineHeight * factor}px`;
    }
    return () =>
        texts.forEach(
            (element, index) => (element.style.cssText = before[index]),
        );
}

function findCrampedControls() {
    const controls =
        "[role=button], [role=tab], [role=switch], [role=radio], input, textarea";
    const scrollsSideways = (element) =>
        !!element &&
        (getComputedStyle(element).overflowX === "auto" ||
            scrollsSideways(element.parentElement));
    return [...document.querySelectorAll(controls)]
        .filter(
            (control) =>
                control.checkVisibility() &&
                !control.closest("[aria-hidden=true]"),
        )
        .flatMap((control) => {
            const { height, left, right, width } =
                control.getBoundingClientRect();
            const name = control.ariaLabel ?? control.textContent;
            if (Math.round(Math.min(width, height)) < 44)
                return `${name} is ${width} by ${height}`;
            const outside = left < -1 || right > document.body.clientWidth + 1;
            return outside && !scrollsSideways(control)
                ? `${name} is off the screen`
                : [];
        });
}

/** Checks the screen in front with axe, then on a small phone with normal and large text. Saves a picture of each. */
export async function inspect(person: Person, name: string) {
    const { page } = person;
    const usual = page.viewportSize();
    await page.emulateMedia({ reducedMotion: "reduce" });
    await person.screenshot(`${name}-390`);
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ iframes: false, resultTypes: ["violations"] })
        .analyze();
    const serious = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(serious, `axe on ${name}`).toEqual([]);

    await page.setViewportSize(SMALL_PHONE);
    await person.screenshot(`${name}-320`);
    const undo = await page.evaluateHandle(scaleText, LARGE_TEXT);
    await person.screenshot(`${name}-large`);
    expect
        .soft(await page.evaluate(findCrampedControls), `controls on ${name}`)
        .toEqual([]);
    await undo.evaluate((restore) => restore());
    await page.setViewportSize(usual);
}
