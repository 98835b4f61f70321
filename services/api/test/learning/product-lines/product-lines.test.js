import { beforeEach, expect, it } from 'vitest';
import { createAdministrator } from '../../factories/accounts.js';
import { createProductLine, createQuiz } from '../../factories/questionnaires.js';
import { createClient, useTestServer } from '../../support/test-server.js';

useTestServer();

let client, line, path;
beforeEach(async () => {
  client = createClient(await createAdministrator());
  line = await createProductLine();
  path = `/admin/product-lines/${line.id}`;
});

it('refuses a name that differs from an existing one only in case', async () => {
  const { body } = await client
    .post('/admin/product-lines')
    .send({ name: line.name.toUpperCase() });

  expect(body.fieldErrors).toEqual({ name: 'A product line with this name exists' });
});

it('shows a new name on the quizzes of the line', async () => {
  const quiz = await createQuiz({ productLine: line.name });

  await client.patch(path).send({ name: 'Shower systems' });

  expect((await client.get(`/admin/quizzes/${quiz.id}`)).body.productLine).toBe('Shower systems');
});

it('lists a line with its number of quizzes', async () => {
  await createQuiz({ productLine: line.name });

  const { body } = await client.get('/admin/product-lines').query({ q: line.name });

  expect(body.items).toEqual([{ ...line, quizCount: 1 }]);
});

it('deletes an unused line', async () => {
  await client.delete(path).expect(204);

  expect((await client.get(path)).status).toBe(404);
});

it('refuses to delete a line that has a quiz', async () => {
  await createQuiz({ productLine: line.name });

  expect((await client.delete(path)).body.code).toBe('PRODUCT_LINE_IN_USE');
});
