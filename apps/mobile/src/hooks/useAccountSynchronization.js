import { matchQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import { subscribeToOwnerOnlyErrors } from '../services/profile.service';
import { companyKeys } from './useCompany';
import { useStoredContactsRefetch } from './useCustomerRequests';
import { loyaltyKeys } from './useLoyalty';
import { refreshSessionUser } from './useProfile';
import { refreshProgramSettings } from './useProgramSettings';
import { useSynchronizationTriggers } from './useSynchronizationTriggers';

// These cover the queries of Home, Program and Company, whose content depends on the user's permissions.
const OVERVIEW_QUERY_KEYS = [loyaltyKeys.all, companyKeys.users];

function isOverviewLoad({ query, action }) {
  return (
    action?.type === 'success' &&
    OVERVIEW_QUERY_KEYS.some((queryKey) => matchQuery({ queryKey }, query))
  );
}

function usePermissionRefresh() {
  const queryClient = useQueryClient();
  const refetchStoredContacts = useStoredContactsRefetch();

  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        if (isOverviewLoad(event)) {
          refreshSessionUser();
          refetchStoredContacts();
        }
      }),
    [queryClient, refetchStoredContacts],
  );
  useEffect(() => subscribeToOwnerOnlyErrors(refreshSessionUser), []);
}

function useRefetchOnRoleChange() {
  const queryClient = useQueryClient();
  const { role } = useCurrentUser();
  const previousRole = useRef(role);

  useEffect(() => {
    if (role !== previousRole.current) {
      previousRole.current = role;
      queryClient.invalidateQueries();
    }
  }, [queryClient, role]);
}

/** Keeps the user's role, the data that depends on it and the program settings current. */
export function useAccountSynchronization() {
  useSynchronizationTriggers(refreshSessionUser);
  useSynchronizationTriggers(refreshProgramSettings);
  usePermissionRefresh();
  useRefetchOnRoleChange();
}
