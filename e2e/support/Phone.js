/** The app in the preview. Locators match only the visible screen, not those below it. */
export class Phone {
  constructor(page, inboxUrl) {
    this.page = page;
    this.inboxUrl = inboxUrl;
  }

  /** `name` is the exact accessible name, or a regular expression. The topmost match wins. */
  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getTab(name) {
    return this.getByRole('tab', name);
  }

  getHeading(name) {
    return this.getByRole('heading', name);
  }

  getField(label) {
    return this.getByRole('textbox', label);
  }

  getText(text) {
    const outsideHiddenScreens = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text).and(outsideHiddenScreens).filter({ visible: true }).last();
  }

  pressBack() {
    return this.page.getByLabel(/back$/i).filter({ visible: true }).last().click();
  }

  /** Resolves to the number of taps that the screen received during `performSteps`. */
  async countTaps(performSteps) {
    const counter = await this.page.evaluateHandle(() => {
      const taps = { count: 0 };
      window.addEventListener('pointerdown', () => (taps.count += 1), { capture: true });
      return taps;
    });
    await performSteps();
    return (await counter.jsonValue()).count;
  }

  async submitMailedCode({ email }) {
    await this.page.evaluate(
      (values) => window.phone.signInWithMailedCode(...values),
      [email, this.inboxUrl],
    );
  }

  async signInAs(account) {
    await this.submitMailedCode(account);
    await this.page.getByRole('tablist').last().waitFor();
  }

  /** Points the camera at one label that carries all `codes`. */
  async scanCode(...codes) {
    await this.page.waitForFunction(() => window.phone.isCameraActive());
    await this.page.evaluate((values) => window.phone.showLabel(values), codes);
  }

  /** Also blocks pictures, which the preview's own airplane mode lets through. */
  async setAirplaneMode(isEnabled) {
    if (isEnabled) {
      await this.page.route('**/api/**', (route) => route.abort());
    } else {
      await this.page.unroute('**/api/**');
    }
    await this.page.evaluate((value) => window.phone.setAirplaneMode(value), isEnabled);
  }

  /** Returns what the app passed to the system, such as `shareText` or `openUrl`. */
  listDeviceEvents(type) {
    return this.page.evaluate((value) => window.phone.listEvents(value), type);
  }

  async restartApp() {
    await this.page.reload();
    await this.page.waitForFunction(() => window.phone);
  }
}
