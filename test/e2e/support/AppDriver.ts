import { expect, type Page } from "@playwright/test";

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
