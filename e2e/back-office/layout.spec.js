import { createFormData } from '../../dev/stack/apiClient.js';
import { registerGoldOwner, submitWebsiteRequest } from '../support/customerRequests.js';
import { bookSeat, createEvent } from '../support/events.js';
import { expect, test } from '../support/fixtures.js';
import { grantWarranty } from '../support/warranties.js';

const POSTCODE = '97070';
const COMPANY_NAME = 'Oberfränkische Gebäudetechnik und Sanitärinstallationen GmbH & Co. KG';
const TITLE = 'Trinkwasserhygiene in öffentlichen Gebäuden';

/** Adds a row to each of the widest tables, and returns a text of that row by the page's path. */
async function createWideRows(backend) {
  const { api } = backend.administrator;
  const owner = await registerGoldOwner(backend, POSTCODE, COMPANY_NAME);
  const event = await createEvent(backend, { title: TITLE });
  await bookSeat(owner, event);
  await owner.api.post('/tickets', createFormData({ topic: 'other', text: TITLE }));
  await api.post('/admin/product-lines', { name: TITLE });
  await owner.api.post('/certifications', { productLine: TITLE });
  const reward = await api.post('/admin/rewards', {
    title: TITLE,
    costPoints: 100,
    minStatus: 'Bronze',
    publishedAt: new Date(),
  });
  await owner.api.post(`/rewards/${reward.id}/redemptions`, { expectedCostPoints: 100 });
  await submitWebsiteRequest(backend, { postcode: POSTCODE });
  const warranty = await grantWarranty(backend, owner);

  return {
    '/tickets': COMPANY_NAME,
    '/customer-requests': POSTCODE,
    '/certifications': COMPANY_NAME,
    '/warranty-extensions': warranty.serial,
    '/redemptions': TITLE,
    '/events': TITLE,
    [`/events/${event.id}/show`]: COMPANY_NAME,
    '/audit-entries': TITLE,
    [`/companies?filter={"q":"${POSTCODE}"}`]: POSTCODE,
    [`/companies/${owner.companyId}/show`]: warranty.serial,
  };
}

/** Returns whether the page scrolls horizontally, or a card clips content that cannot be scrolled. */
function hasHorizontalOverflow(page) {
  return page.evaluate(() => {
    const { document } = window;
    const clippingCards = [...document.querySelectorAll('.MuiCard-root')].filter(
      (card) => window.getComputedStyle(card).overflowX === 'hidden',
    );
    return [document.documentElement, ...clippingCards].some(
      ({ scrollWidth, clientWidth }) => scrollWidth > clientWidth,
    );
  });
}

test('no page with a wide table overflows at 1024 px', async ({ backend, openBackOffice }) => {
  const rowTextsByPath = await createWideRows(backend);
  const backOffice = await openBackOffice();
  await backOffice.page.setViewportSize({ width: 1024, height: 768 });

  const overflowingPaths = [];
  for (const [path, rowText] of Object.entries(rowTextsByPath)) {
    await backOffice.openPath(path);
    await backOffice.getRow(rowText).first().waitFor();
    if (await hasHorizontalOverflow(backOffice.page)) {
      overflowingPaths.push(path);
    }
  }

  expect(overflowingPaths).toEqual([]);
});
