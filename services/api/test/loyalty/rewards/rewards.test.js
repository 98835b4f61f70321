import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAdministrator, createUser } from '../../factories/accounts.js';
import { createReward, redeemReward } from '../../factories/rewards.js';
import {
  createClient,
  runQueuedJobs,
  testServer,
  useTestServer,
} from '../../support/test-server.js';

useTestServer();

let adminClient;
beforeEach(async () => {
  await testServer.database.executeStatement('DELETE FROM rewards');
  adminClient = createClient(await createAdministrator());
});

it('pages through the rewards by ascending cost', async () => {
  await Promise.all([300, 100, 200].map((costPoints) => createReward({ costPoints })));
  const client = createClient(await createUser({ role: 'employee' }));

  const { body: firstPage } = await client.get('/rewards?limit=2');
  const { body: secondPage } = await client.get('/rewards').query({ cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ costPoints: 100 }, { costPoints: 200 }]);
  expect(secondPage).toMatchObject({ items: [{ costPoints: 300 }], nextCursor: null });
});

it.each([
  ['draft', null],
  ['scheduled', '2999-01-01T00:00:00Z'],
])('hides a %s reward from the app', async (publicationState, publishedAt) => {
  const owner = await createUser({ company: { points: 500 } });

  const { body: reward } = await adminClient
    .post('/admin/rewards')
    .send({ title: 'Jacket', costPoints: 100, minStatus: 'Bronze', publishedAt });

  expect(reward.publicationState).toBe(publicationState);
  expect((await createClient(owner).get('/rewards')).body.items).toEqual([]);
  await createClient(owner).get(`/rewards/${reward.id}`).expect(404);
  await redeemReward(owner, reward).expect(404);
});

it('changes only the fields that are sent', async () => {
  const reward = await createReward({ description: 'Waterproof' });

  const response = await adminClient.patch(`/admin/rewards/${reward.id}`).send({ costPoints: 150 });

  expect(response.body).toEqual({ ...reward, costPoints: 150 });
});

it('filters the back-office list', async () => {
  await createReward({ title: 'Jacket', minStatus: 'Gold' });
  await createReward({ title: 'Jacket', publishedAt: null });
  await createReward({ title: 'Mug', minStatus: 'Gold', publishedAt: null });
  const { id } = await createReward({ title: 'Jacket', minStatus: 'Gold', publishedAt: null });

  const response = await adminClient.get(
    '/admin/rewards?q=jack&minStatus=Gold&publicationState=draft',
  );

  expect(response.body).toMatchObject({ items: [{ id }], totalCount: 1 });
});

it('keeps the redemptions of a deleted reward', async () => {
  const owner = await createUser({ company: { points: 100 } });
  const reward = await createReward({ title: 'Jacket' });
  await redeemReward(owner, reward);

  await adminClient.delete(`/admin/rewards/${reward.id}`).expect(204);

  const response = await createClient(owner).get('/redemptions');
  expect(response.body.items).toMatchObject([{ rewardId: null, rewardTitle: 'Jacket' }]);
});

describe('picture', () => {
  let imagePath;
  beforeEach(async () => {
    imagePath = `/admin/rewards/${(await createReward()).id}/image`;
  });

  async function uploadImage() {
    const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'blue' } })
      .png()
      .toBuffer();
    return (await adminClient.put(imagePath).attach('file', image, 'bag.png')).body.imageUrl;
  }

  it('deletes the file that an upload replaces', async () => {
    const firstUrl = await uploadImage();
    const secondUrl = await uploadImage();
    await runQueuedJobs();

    expect((await createClient().get(firstUrl)).status).toBe(404);
    expect((await createClient().get(secondUrl)).type).toBe('image/jpeg');
  });

  it('can be removed', async () => {
    await uploadImage();

    expect((await adminClient.delete(imagePath)).body.imageUrl).toBeNull();
  });

  it('refuses a file that is not an image', async () => {
    const response = await adminClient
      .put(imagePath)
      .attach('file', Buffer.from('text'), 'bag.png');

    expect(response.body.code).toBe('INVALID_FILE');
  });

  it('refuses a request without a file', async () => {
    expect((await adminClient.put(imagePath)).body.fieldErrors).toHaveProperty('file');
  });
});
