import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { PERSISTED_QUERY_OPTIONS } from '../providers/QueryCacheProvider';
import * as quizzesService from '../services/quizzes.service';
import { loyaltyKeys } from './useLoyalty';
import { usePagedQuery } from './usePagedQuery';

const quizKeys = {
  all: ['quizzes'],
  list: ['quizzes', 'list'],
  getDetail: (quizId) => ['quizzes', 'detail', quizId],
  getSolution: (quizId) => ['quizzes', 'solution', quizId],
};

export function useQuizzes() {
  return usePagedQuery({
    queryKey: quizKeys.list,
    fetchPage: quizzesService.listQuizzes,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useQuiz(quizId) {
  return useQuery({
    queryKey: quizKeys.getDetail(quizId),
    queryFn: () => quizzesService.getQuiz(quizId),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useQuizSolution(quizId) {
  return useQuery({
    queryKey: quizKeys.getSolution(quizId),
    queryFn: () => quizzesService.getSolution(quizId),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useQuizSubmission(quiz) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({ answers, idempotencyKey }) =>
      quizzesService.submitAttempt(quiz, answers, idempotencyKey),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: quizKeys.all });
      queryClient.invalidateQueries({ queryKey: loyaltyKeys.all });
    },
  });
}
