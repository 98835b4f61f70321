import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryCacheProvider';
import * as certificationsService from '../services/certifications.service';
import { useFileOpening, useFileSharing } from './useFiles';
import { useListedRecordQuery } from './useListedRecordQuery';
import { usePagedQuery } from './usePagedQuery';

const certificationKeys = {
  all: ['certifications'],
  list: ['certifications', 'list'],
  getDetail: (productLineId) => ['certifications', 'detail', productLineId],
};

export function useCertifications() {
  return usePagedQuery({
    queryKey: certificationKeys.list,
    fetchPage: certificationsService.listCertifications,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** Uses the cached list item as initial data, which is also available offline. */
export function useCertification(productLineId) {
  const queryClient = useQueryClient();

  return useListedRecordQuery({
    queryKey: certificationKeys.getDetail(productLineId),
    queryFn: () => certificationsService.getCertification(productLineId),
    findListedRecord: () =>
      queryClient
        .getQueryData(certificationKeys.list)
        ?.pages.flatMap((page) => page.items)
        .find((item) => item.productLineId === productLineId),
    gcTime: 0,
  });
}

export function useCertificationApplication(productLine) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => certificationsService.submitApplication(productLine),
    // The state on screen is also outdated after a refusal or a lost response.
    onSettled: () => queryClient.invalidateQueries({ queryKey: certificationKeys.all }),
  });
}

/** Each action first refetches `certificationQuery`, since the signed `certificateUrl` expires. */
export function useCertificateActions(certificationQuery) {
  const { t } = useTranslation();
  const sharing = useFileSharing();
  const opening = useFileOpening();
  const refresh = useMutation({
    mutationFn: () => certificationQuery.refetch({ throwOnError: true, cancelRefetch: false }),
  });

  function runFileAction(fileAction) {
    refresh.mutate(undefined, {
      onSuccess({ data: { certificateUrl: url, productLine } }) {
        if (url) {
          fileAction({ url, title: t('certifications.fileTitle', { productLine }) });
        }
      },
    });
  }

  return {
    shareCertificate: () => runFileAction(sharing.shareFile),
    openCertificate: () => runFileAction(opening.openFile),
    isPending: refresh.isPending || sharing.isPending,
    error: refresh.error ?? sharing.error ?? opening.error,
  };
}
