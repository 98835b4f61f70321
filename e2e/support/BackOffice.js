import { fetchLatestCode } from '../../dev/stack/inboxClient.js';

/** The back office's production build, as the API server serves it. */
export class BackOffice {
  constructor(page, backend) {
    this.page = page;
    this.backend = backend;
  }

  /** `name` is the exact accessible name, or a regular expression. A dialog's match wins. */
  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getLink(name) {
    return this.getByRole('link', name);
  }

  /** Matches the start of the label, which ends in an asterisk for a required field. */
  getField(label) {
    return this.page.getByLabel(new RegExp(`^${label}`)).last();
  }

  getText(text) {
    return this.page.getByText(text).last();
  }

  getRow(text) {
    return this.page.getByRole('row').filter({ hasText: text });
  }

  async submitMailedCode({ email }) {
    await this.getField('E-mail address').fill(email);
    await this.getButton('Send code').click();
    await this.getField('Code').waitFor();
    await this.getField('Code').fill(await fetchLatestCode(this.backend.inboxUrl, email));
    await this.getButton('Sign in').click();
    await this.getButton('Sign in').waitFor({ state: 'hidden' });
  }

  async signInAs(administrator) {
    await this.submitMailedCode(administrator);
    await this.page.getByRole('menu').waitFor();
  }

  async openWithToken(token) {
    await this.page.addInitScript(
      (value) => localStorage.setItem('fitterly.administratorToken', value),
      token,
    );
    await this.openPath('/');
    await this.page.getByRole('menu').waitFor();
  }

  /** Passes Playwright's route of the next write to `handleRoute`. */
  interceptNextWrite(handleRoute) {
    let hasIntercepted = false;
    return this.page.route('**/admin/**', (route) => {
      if (hasIntercepted || route.request().method() === 'GET') {
        return route.continue();
      }
      hasIntercepted = true;
      return handleRoute(route);
    });
  }

  /** Lets the next write reach the server, and aborts its response. */
  dropNextWriteResponse() {
    return this.interceptNextWrite(async (route) => {
      await route.fetch();
      await route.abort('connectionaborted');
    });
  }

  /** The previous page stays visible while the router renders the next one. */
  async openMenuItem(name) {
    const menuItem = this.getByRole('menuitem', name);
    await menuItem.click();
    await menuItem.and(this.page.locator('.RaMenuItemLink-active')).waitFor();
  }

  openPath(path) {
    return this.page.goto(`${this.backend.apiUrl}/back-office/#${path}`);
  }

  async selectOption(label, optionName) {
    await this.getByRole('combobox', new RegExp(`^${label}`)).click();
    await this.getByRole('option', optionName).click();
  }

  /** Presses Save, and waits for the confirmation. */
  async saveForm() {
    await this.getButton('Save').click();
    await this.getText(/^Saved$/).waitFor();
  }
}
