import { describe, expect, it } from 'vitest';
import { listOperations } from '../support/operations.js';

describe('declared policies', () => {
  it('exist for every route', () => {
    expect(listOperations().filter(({ policy }) => !policy)).toEqual([]);
  });

  it('require an administrator under /admin, except for sign-in', () => {
    const openPaths = listOperations()
      .filter(
        ({ path, policy }) => path.startsWith('/admin') && policy.audience !== 'administrator',
      )
      .map(({ path }) => path);

    expect(openPaths).toEqual(['/admin/auth/code', '/admin/auth/verify']);
  });
});
