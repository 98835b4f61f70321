import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryCacheProvider';
import * as surveysService from '../services/surveys.service';
import { loyaltyKeys } from './useLoyalty';
import { usePagedQuery } from './usePagedQuery';

const surveyKeys = {
  all: ['surveys'],
  list: ['surveys', 'list'],
  getDetail: (surveyId) => ['surveys', 'detail', surveyId],
};

export function useSurveys() {
  return usePagedQuery({
    queryKey: surveyKeys.list,
    fetchPage: surveysService.listSurveys,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useSurvey(surveyId) {
  return useQuery({
    queryKey: surveyKeys.getDetail(surveyId),
    queryFn: () => surveysService.getSurvey(surveyId),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useSurveySubmission(survey) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({ answers, idempotencyKey }) =>
      surveysService.submitAttempt(survey, answers, idempotencyKey),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: surveyKeys.all });
      queryClient.invalidateQueries({ queryKey: loyaltyKeys.all });
    },
  });
}
