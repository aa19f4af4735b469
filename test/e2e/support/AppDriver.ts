import { expect, type Page } from "@playwright/test";

const DOUBLE_TAP_INTERVAL_MS = 150;

type Name = string | RegExp;

/** Operates the app as a user does. Screens lower in the stack stay in the DOM, so locators match only visible elements. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  getText(text: Name) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getByTestId(testId: Name) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  /** A string must equal the accessible name. */
  getButton(name: Name) {
    return this.page.getByRole("button", { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  pressButton(name: Name) {
    return this.getButton(name).click();
  }

  /** Pauses the page's clock, so that the interval between the taps does not depend on the machine's speed. */
  async doubleTapButton(name: Name) {
    const { clock, mouse } = this.page;
    await this.getButton(name).first().hover();
    const pageTimeMs = await this.page.evaluate(() => Date.now());
    await clock.setFixedTime(pageTimeMs);
    await clock.pauseAt(pageTimeMs);
    for (const clickCount of [1, 2]) {
      await mouse.down({ clickCount });
      await mouse.up({ clickCount });
      await clock.runFor(DOUBLE_TAP_INTERVAL_MS);
    }
    await clock.setSystemTime(pageTimeMs);
    await clock.resume();
  }

  pressSheetButton(name: Name) {
    return this.page
      .getByRole("dialog")
      .getByRole("button", { name, exact: true })
      .click();
  }

  /** Presses the card whose text starts with `title`. */
  pressCard(title: string) {
    return this.pressButton(new RegExp(`^${title}`));
  }

  selectFilter(name: Name) {
    return this.page.getByRole("tab", { name, exact: true }).click();
  }

  /** Opens the picker whose label starts with `label`, and chooses the option that starts with `option`. */
  async pickOption(label: string, option: string) {
    await this.pressCard(label);
    await this.page
      .getByRole("dialog")
      .getByRole("radio", { name: new RegExp(`^${option}`) })
      .click();
  }

  expectScreen(title: Name) {
    return expect(this.page.getByRole("heading").first()).toHaveText(title);
  }

  async goHome() {
    while (await this.getButton("Back").isVisible())
      await this.pressButton("Back");
    await this.expectScreen("Locations");
  }
}
