import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { endSession, updateSessionUser } from '../auth/sessionStore';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryCacheProvider';
import * as companyService from '../services/company.service';

export const companyKeys = {
  all: ['company'],
  detail: ['company', 'detail'],
  users: ['company', 'users'],
  invites: ['company', 'invites'],
};

export function useCompany() {
  return useQuery({
    queryKey: companyKeys.detail,
    queryFn: companyService.getCompany,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** `data` is the array of all active users, sorted by name. */
export function useCompanyUsers() {
  return useQuery({
    queryKey: companyKeys.users,
    queryFn: companyService.listCompanyUsers,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useInvites() {
  return useQuery({ queryKey: companyKeys.invites, queryFn: companyService.listInvites });
}

/** Returns a function that refetches the company, its users and its invites. */
export function useCompanyRefetch() {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: companyKeys.all }),
    [queryClient],
  );
}

/** Applies `updateData(data, result)` to the query `queryKey` on success. */
function useCompanyMutation({ mutationFn, queryKey, updateData }) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(result) {
      queryClient.setQueryData(queryKey, (data) => data && updateData(data, result));
    },
    // Also after a failure, since a request whose response was lost has still taken effect.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: companyKeys.all });
    },
  });
}

export function useUpdateCompany() {
  return useCompanyMutation({
    mutationFn: companyService.updateCompany,
    queryKey: companyKeys.detail,
    updateData: (previousCompany, company) => company,
  });
}

export function useChangeUserRole(userId, role) {
  return useCompanyMutation({
    async mutationFn() {
      const changedUser = await companyService.changeUserRole(userId, role);
      updateSessionUser(changedUser);
      return changedUser;
    },
    queryKey: companyKeys.users,
    updateData: (users, changedUser) =>
      users.map((user) => (user.id === userId ? changedUser : user)),
  });
}

export function useRemoveUser(userId) {
  return useCompanyMutation({
    mutationFn: () => companyService.removeUser(userId),
    queryKey: companyKeys.users,
    updateData: (users) => users.filter((user) => user.id !== userId),
  });
}

function omitInvite(invites, code) {
  return invites.filter((invite) => invite.code !== code);
}

export function useCreateInvite() {
  return useCompanyMutation({
    mutationFn: companyService.createInvite,
    queryKey: companyKeys.invites,
    updateData: (invites, invite) => [invite, ...omitInvite(invites, invite.code)],
  });
}

export function useRevokeInvite(code) {
  return useCompanyMutation({
    mutationFn: () =>
      companyService.revokeInvite(code).catch((error) => {
        // A 404 means that it is already revoked. A used invite answers 409.
        if (error.status !== 404) {
          throw error;
        }
      }),
    queryKey: companyKeys.invites,
    updateData: (invites) => omitInvite(invites, code),
  });
}

export function useCloseCompany() {
  return useMutation({
    mutationFn: companyService.closeCompany,
    onSuccess: () => endSession('companyClosed'),
  });
}
