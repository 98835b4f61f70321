import { screen } from '@testing-library/react-native';
import { getCollection } from '../../../test/fake-api/collections';
import { fakeApi } from '../../../test/fake-api/fakeApi';
import { addUser } from '../../../test/fake-api/routes/auth';
import { getCompany } from '../../../test/fake-api/routes/company';
import { addPointsEntry } from '../../../test/fake-api/routes/status';
import { addReward } from '../../../test/fake-api/routes/rewards';
import { pressButton, pressTab } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const REDEMPTION_ROUTE = 'POST /rewards/{id}/redemptions';

async function openProgram({ role = 'owner', points = 990, status = 'Bronze' } = {}) {
  Object.assign(getCompany(), { points, status });
  await renderApp({ user: addUser({ role }) });
  await pressTab('Program');
}

async function openReward(options) {
  const reward = addReward({ title: 'Tool bag', costPoints: 300 });
  await openProgram(options);
  await pressButton(/Tool bag/);
  return reward;
}

async function confirmRedemption() {
  await pressButton('Redeem');
  await pressButton('Redeem now');
}

it('shows an owner the points that a locked entry still needs', async () => {
  await openProgram({ points: 990 });

  expect(await screen.findByText('Unlocks with Silver: 10 points to go')).toBeOnTheScreen();
  expect(screen.getByText('Unlocks with Gold: 2,010 points to go')).toBeOnTheScreen();
});

it("hides an owner's entries from an employee", async () => {
  await openProgram({ role: 'employee', points: 3000, status: 'Gold' });

  expect(await screen.findByText('Certifications')).toBeOnTheScreen();
  expect(screen.queryByText('Warranty extensions')).toBeNull();
  expect(screen.queryByText('Customer requests')).toBeNull();
});

it('keeps its entries when the overview does not load', async () => {
  fakeApi.refuseNextRequest('GET /program', 503, { code: 'SERVICE_UNAVAILABLE' });

  await openProgram();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('Quizzes')).toBeOnTheScreen();
});

it('shows an owner the counts of the unlocked benefits', async () => {
  await openProgram({ points: 3000, status: 'Gold' });

  await screen.findByText('Open in your area');
  expect(screen.getByRole('button', { name: /^Warranty extensions/ })).toHaveTextContent(/47$/);
  expect(screen.getByRole('button', { name: /^Customer requests/ })).toHaveTextContent(/2$/);
});

it('lists the source, user and delta of a points entry', async () => {
  addPointsEntry({ source: 'quiz', delta: 20, description: 'Thermostats', userName: 'Tim Roth' });
  await openProgram();

  await pressButton(/Rewards & level/);

  expect(await screen.findByText('Thermostats')).toBeOnTheScreen();
  expect(screen.getByText(/^Quiz · Tim Roth/)).toBeOnTheScreen();
  expect(screen.getByText('+20')).toBeOnTheScreen();
});

describe('redemption', () => {
  it('is listed as requested', async () => {
    await openReward();

    await confirmRedemption();
    await pressButton('Show redemptions');

    expect(await screen.findByText('Requested')).toBeOnTheScreen();
  });

  it("warns when it would lower next year's status", async () => {
    await openReward({ points: 3100, status: 'Gold' });

    await pressButton('Redeem');

    expect(screen.getByText('Your status for 2028 would fall to Silver')).toBeOnTheScreen();
  });

  describe('whose response was lost and whose dialog was cancelled', () => {
    beforeEach(async () => {
      await openReward();
      fakeApi.dropNextResponse(REDEMPTION_ROUTE);
      await confirmRedemption();
      await screen.findByText(/No connection/);
      await pressButton('Cancel');
    });

    it('is shown as ordered', async () => {
      expect(await screen.findByText(/Your company ordered this reward/)).toBeOnTheScreen();
    });

    it('does not share its idempotency key with the next one', async () => {
      await confirmRedemption();

      await screen.findByText('Reward requested');
      expect(getCollection('redemptions')).toHaveLength(2);
    });
  });

  it('is not offered once the server answers 404 for the reward', async () => {
    fakeApi.refuseNextRequest('GET /rewards/{id}', 404, { code: 'NOT_FOUND' });
    addReward({ title: 'Tool bag' });
    await openProgram();
    await pressButton(/Rewards & level/);

    await pressButton(/Tool bag/);

    expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Redeem' })).toBeNull();
  });

  it('shows the new cost after the server refused the old one', async () => {
    const reward = await openReward();
    await pressButton('Redeem');
    reward.costPoints = 450;
    fakeApi.refuseNextRequest(REDEMPTION_ROUTE, 409, { code: 'REWARD_COST_CHANGED' });

    await pressButton('Redeem now');

    expect(await screen.findByText(/The cost of this reward has changed/)).toBeOnTheScreen();
    expect(await screen.findByText('540 points')).toBeOnTheScreen();
  });

  it('is disabled without enough points', async () => {
    await openReward({ points: 299 });

    expect(await screen.findByRole('button', { name: 'Redeem' })).toBeDisabled();
  });

  it('is not offered to an employee', async () => {
    await openReward({ role: 'employee' });

    expect(await screen.findByText(/An owner of your company/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Redeem' })).toBeNull();
  });
});
