import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryCacheProvider';
import * as loyaltyService from '../services/loyalty.service';
import { groupByDay } from '../utils/groupByDay';
import { companyKeys } from './useCompany';
import { useIdempotentMutation } from './useIdempotentMutation';
import { useListedRecordQuery } from './useListedRecordQuery';
import { usePagedQuery } from './usePagedQuery';

export const loyaltyKeys = {
  all: ['loyalty'],
  statusSummary: ['loyalty', 'level'],
  programOverview: ['loyalty', 'programOverview'],
  pointsEntries: ['loyalty', 'pointsEntries'],
  rewards: ['loyalty', 'rewards'],
  redemptions: ['loyalty', 'redemptions'],
  getRewardDetail: (rewardId) => ['loyalty', 'rewardDetail', rewardId],
};

export function useStatusSummary() {
  return useQuery({
    queryKey: loyaltyKeys.statusSummary,
    queryFn: loyaltyService.getStatusSummary,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** Returns the lowest locked benefit of `benefitType`, if any, with the company's `points`. */
export function useLockedBenefit(benefitType) {
  const { data: statusSummary } = useStatusSummary();
  const benefit = statusSummary?.benefits.find(
    ({ type, isUnlocked }) => type === benefitType && !isUnlocked,
  );
  return benefit && { ...benefit, points: statusSummary.points };
}

function selectDays({ pages }) {
  return { items: groupByDay(pages.flatMap((page) => page.items)) };
}

/** Each of `data.items` is the array of one day's points entries. */
export function usePointsHistory() {
  return usePagedQuery({
    queryKey: loyaltyKeys.pointsEntries,
    fetchPage: loyaltyService.listPointsEntries,
    select: selectDays,
  });
}

export function useRewards() {
  return usePagedQuery({
    queryKey: loyaltyKeys.rewards,
    fetchPage: loyaltyService.listRewards,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useRedemptions() {
  return usePagedQuery({
    queryKey: loyaltyKeys.redemptions,
    fetchPage: loyaltyService.listRedemptions,
  });
}

/** Loads `{reward, statusSummary}`, and meanwhile shows what the cached lists hold. */
export function useRewardDetail(rewardId) {
  const queryClient = useQueryClient();

  async function fetchDetail() {
    const [reward, statusSummary] = await Promise.all([
      loyaltyService.getReward(rewardId),
      loyaltyService.getStatusSummary(),
    ]);
    return { reward, statusSummary };
  }

  function findCachedDetail() {
    const overview = queryClient.getQueryData(loyaltyKeys.programOverview);
    const statusSummary =
      overview?.statusSummary ?? queryClient.getQueryData(loyaltyKeys.statusSummary);
    const pages = queryClient.getQueryData(loyaltyKeys.rewards)?.pages ?? [];
    const rewards = [...(overview?.rewards ?? []), ...pages.flatMap((page) => page.items)];
    const reward = rewards.find(({ id }) => id === rewardId);
    return reward && statusSummary && { reward, statusSummary };
  }

  return useListedRecordQuery({
    queryKey: loyaltyKeys.getRewardDetail(rewardId),
    queryFn: fetchDetail,
    findListedRecord: findCachedDetail,
    gcTime: 0,
  });
}

/** Returns a function that refetches the status summary, history, rewards and redemptions. */
export function useLoyaltyRefetch() {
  const queryClient = useQueryClient();
  return useCallback(
    (options) => queryClient.invalidateQueries({ queryKey: loyaltyKeys.all }, options),
    [queryClient],
  );
}

export function useRewardRedemption(rewardId) {
  const queryClient = useQueryClient();
  const refetchLoyalty = useLoyaltyRefetch();

  return useIdempotentMutation({
    mutationFn: loyaltyService.redeemReward,
    onSettled() {
      refetchLoyalty();
      queryClient.invalidateQueries({ queryKey: companyKeys.detail });
    },
  });
}
