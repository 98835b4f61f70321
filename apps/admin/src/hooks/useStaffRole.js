import { useApiQuery } from './useApi';

export function useCurrentAdministrator() {
  return useApiQuery('/administrators/me', undefined, { staleTime: 60_000 });
}

/** Returns `hasRole(...roles)`, which is true for one of `roles` and for every administrator. */
export function useRoleCheck() {
  const role = useCurrentAdministrator().data?.role;
  return (...roles) => role === 'administrator' || roles.includes(role);
}
