import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryCacheProvider';
import * as programOverviewService from '../services/programOverview.service';
import { loyaltyKeys } from './useLoyalty';

export function useProgramOverview() {
  return useQuery({
    queryKey: loyaltyKeys.programOverview,
    queryFn: programOverviewService.getProgramOverview,
    ...PERSISTED_QUERY_OPTIONS,
  });
}
