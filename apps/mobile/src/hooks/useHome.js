import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryCacheProvider';
import * as homeService from '../services/home.service';
import { loyaltyKeys } from './useLoyalty';

// Home shows the status summary, so it is invalidated together with the loyalty queries.
export const homeKeys = { overview: [...loyaltyKeys.all, 'home'] };

export function useHome() {
  return useQuery({
    queryKey: homeKeys.overview,
    queryFn: homeService.getHome,
    ...PERSISTED_QUERY_OPTIONS,
  });
}
