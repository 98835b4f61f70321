import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryCacheProvider';
import * as companyService from '../services/company.service';

export const companyKeys = {
  all: ['company'],
  detail: ['company', 'detail'],
};

export function useCompany() {
  return useQuery({
    queryKey: companyKeys.detail,
    queryFn: companyService.getCompany,
    ...PERSISTED_QUERY_OPTIONS,
  });
}
