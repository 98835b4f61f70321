export function isLastOwner(user, companyUsers) {
  return (
    user.role === 'owner' &&
    !companyUsers.some(({ id, role }) => role === 'owner' && id !== user.id)
  );
}
