export const handlers = {
  'GET /me': ({ user }) => user,
  'PATCH /me': ({ user, body }) => Object.assign(user, body),
  'DELETE /me': () => undefined,
};
