import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openCertificationList } from '../../../test/certificationInteractions';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import {
  addCertifiedProductLine,
  addProductLine,
  REJECTION,
} from '../../../test/fake-api/routes/certifications';
import { addPrivateFile } from '../../../test/fake-api/routes/library';
import { addNotification } from '../../../test/fake-api/routes/notifications';
import { addQuiz } from '../../../test/fake-api/routes/questionnaires';
import { pressButton, pressElement, pressTab, setAirplaneMode } from '../../../test/interactions';
import { renderApp, testDevice } from '../../../test/renderApp';

const APPLICATION_ROUTE = 'POST /certifications';
const DETAIL_ROUTE = 'GET /product-lines/{id}/certification';

/** Renames `record` after the list has loaded, in order to wait for the detail's own response. */
async function openCertification(record) {
  await renderApp();
  await openCertificationList();
  await screen.findByText('Showers');
  record.productLine = 'Shower systems';
  await pressButton(/Showers/);
  await screen.findByRole('heading', { name: record.productLine });
  return record;
}

describe('applying', () => {
  it('sends one application on a double tap', async () => {
    const { productLine } = await openCertification(addProductLine());
    const button = screen.getByRole('button', { name: 'Apply now' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('Application sent');
    expect(fakeApi.listRequests(APPLICATION_ROUTE)).toMatchObject([{ body: { productLine } }]);
  });

  it('opens the required quiz, and attaches its result', async () => {
    const quiz = addQuiz({ questions: [{ text: 'Safety stop?', options: ['38 °C', '45 °C'] }] });
    await openCertification(addProductLine({ quiz }));

    await pressButton('Go to quiz');
    await pressButton('Start quiz');
    await pressElement('radio', '38 °C');
    await pressButton('Review answers');
    await pressButton('Submit answers');
    await pressButton('Done');
    await pressButton('Apply now');

    await screen.findByText('Application sent');
    expect(screen.getByText('Quiz passed with 100%')).toBeOnTheScreen();
  });

  it('links to a quiz that was published after the screen had loaded', async () => {
    const record = await openCertification(addProductLine());
    record.quiz = addQuiz();

    await pressButton('Apply now');

    expect(await screen.findByRole('button', { name: 'Go to quiz' })).toBeOnTheScreen();
  });

  it('does not require a quiz that was published after the application', async () => {
    await openCertification(addProductLine({ state: 'applied', canApply: false, quiz: addQuiz() }));

    expect(screen.queryByText(/Pass the quiz/)).toBeNull();
  });

  it('shows an application whose response was lost as sent', async () => {
    await openCertification(addProductLine());
    fakeApi.dropNextResponse(APPLICATION_ROUTE);

    await pressButton('Apply now');

    expect(await screen.findByText('Application sent')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it.each([
    [REJECTION, REJECTION.reason],
    [{ state: 'expired', validUntil: '2026-03-01' }, /was valid until 1 Mar 2026/],
  ])('accepts a new application in the state %j', async (fields, expectedText) => {
    await openCertification(addProductLine(fields));
    await screen.findByText(expectedText);

    await pressButton('Apply again');

    expect(await screen.findByText('Application sent')).toBeOnTheScreen();
  });
});

describe('renewal', () => {
  it('shows renewableFrom instead of the button before that date', async () => {
    await openCertification(addCertifiedProductLine());

    expect(screen.getByText('1 Dec 2028')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Apply for renewal' })).toBeNull();
  });

  it('keeps the certificate available during the review', async () => {
    await openCertification(addCertifiedProductLine({ canApply: true }));

    await pressButton('Apply for renewal');

    expect(await screen.findByText(/stays valid until 1 Mar 2029/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share certificate' })).toBeEnabled();
  });

  it('shows the reason of its rejection', async () => {
    await openCertification(addCertifiedProductLine({ canApply: true, renewal: REJECTION }));

    expect(screen.getByText(REJECTION.reason)).toBeOnTheScreen();
  });
});

describe('the certificate', () => {
  it('is shared as a PDF file under a readable name', async () => {
    await openCertification(addCertifiedProductLine());

    await pressButton('Share certificate');

    await waitFor(() =>
      expect(testDevice.controls.listEvents('shareFile')).toMatchObject([
        {
          uri: expect.stringMatching(/\/Certificate.+Shower.+\.pdf$/),
          mimeType: 'application/pdf',
        },
      ]),
    );
  });

  it('opens with a newly signed URL', async () => {
    const record = await openCertification(addCertifiedProductLine());
    record.certificateUrl = addPrivateFile('.pdf');

    await pressButton(/View certificate/);

    await waitFor(() =>
      expect(testDevice.controls.listEvents('openInBrowser')).toMatchObject([
        { url: expect.stringContaining(record.certificateUrl) },
      ]),
    );
  });

  it('is not shared if it has expired since the screen loaded', async () => {
    const record = await openCertification(addCertifiedProductLine());
    Object.assign(record, { state: 'expired', certificateUrl: null, canApply: true });

    await pressButton('Share certificate');

    await screen.findByText(/was valid until/);
    expect(testDevice.controls.listEvents('shareFile')).toEqual([]);
  });

  it.each([
    [DETAIL_ROUTE, /No connection/],
    ['GET /private-files/{fileName}', /download didn’t finish/],
  ])('reports a dropped response of %s', async (route, expectedText) => {
    await openCertification(addCertifiedProductLine());
    fakeApi.dropNextResponse(route);

    await pressButton('Share certificate');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

it('disables applying and sharing offline', async () => {
  await openCertification(addCertifiedProductLine({ canApply: true }));

  await setAirplaneMode(true);

  expect(screen.getByRole('button', { name: 'Apply for renewal' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Share certificate' })).toBeDisabled();
});

it.each(['certificationApproved', 'certificationRejected', 'certificationExpiring'])(
  'opens from the notification %s',
  async (type) => {
    const { productLineId, productLine } = addCertifiedProductLine();
    addNotification({ type, subjectId: productLineId, params: { productLine } });
    await renderApp();
    await pressTab('Account');
    await pressButton(/^Notifications/);

    await pressButton(/“Showers”/);

    expect(await screen.findByRole('heading', { name: 'Showers' })).toBeOnTheScreen();
  },
);
