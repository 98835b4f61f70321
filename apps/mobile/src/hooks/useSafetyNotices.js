import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryCacheProvider';
import * as safetyNoticesService from '../services/safetyNotices.service';
import { usePagedQuery } from './usePagedQuery';

const safetyNoticeKeys = {
  getAffectedSerials: (noticeId) => ['safetyNotices', 'affectedSerials', noticeId],
};

/** `data` also holds `notice`, `product`, `totalCount`, `withdrawnAt` and `withdrawalReason`. */
export function useAffectedSerials(noticeId) {
  return usePagedQuery({
    queryKey: safetyNoticeKeys.getAffectedSerials(noticeId),
    fetchPage: (pageOptions) => safetyNoticesService.listAffectedSerials(noticeId, pageOptions),
    ...PERSISTED_QUERY_OPTIONS,
  });
}
