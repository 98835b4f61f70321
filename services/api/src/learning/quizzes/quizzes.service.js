import { Dependencies, Injectable } from '@nestjs/common';
import { addHours, isBefore, subHours } from 'date-fns';
import { Clock } from '../../infrastructure/common/clock.js';
import { ApiError, ConflictError } from '../../infrastructure/common/errors.js';
import { ParticipationService } from '../questionnaires/participation.service.js';

const RETRY_DELAY_HOURS = 24;

function gradeAnswers({ questions, passMark }, answers) {
  const correctCount = questions.filter(
    ({ correctIndex }, index) => answers[index] === correctIndex,
  ).length;
  const scorePct = Math.floor((correctCount * 100) / questions.length);
  return { scorePct, passed: scorePct >= passMark };
}

@Injectable()
@Dependencies(Clock, ParticipationService)
export class QuizzesService {
  constructor(clock, participationService) {
    this.clock = clock;
    this.participationService = participationService;
  }

  async listQuizzes(user, query) {
    const page = await this.participationService.listQuestionnaires('quiz', user, query);
    return {
      ...page,
      items: page.items.map((quiz) => ({ ...quiz, retryAt: this.getRetryTime(quiz) })),
    };
  }

  findNextQuiz(user) {
    const maxAttemptTime = subHours(this.clock.getCurrentTime(), RETRY_DELAY_HOURS);
    return this.participationService.findNewestUnpassed('quiz', user, maxAttemptTime);
  }

  async getQuiz(user, quizId) {
    const quiz = await this.participationService.getQuestionnaire('quiz', user, quizId);
    return {
      ...quiz,
      questions: quiz.questions.map(({ text, options }) => ({ text, options })),
      retryAt: this.getRetryTime(quiz),
    };
  }

  async getSolution(user, quizId) {
    const quiz = await this.participationService.getQuestionnaire('quiz', user, quizId);
    if (!quiz.passed) {
      throw new ConflictError(
        'QUIZ_REQUIRED',
        `Solution of quizId ${quizId} requires a passed attempt`,
      );
    }
    return quiz;
  }

  submitAttempt(user, quizId, submission, idempotencyKey) {
    const request = { user, questionnaireId: quizId, submission, idempotencyKey };
    return this.participationService.submitAttempt('quiz', request, (quiz) => {
      const retryAt = this.getRetryTime(quiz);
      if (retryAt) {
        throw new ApiError(
          429,
          'QUIZ_RETRY_BLOCKED',
          `Next attempt of quizId ${quizId} is allowed at ${retryAt}`,
          { retryAt },
        );
      }
      return gradeAnswers(quiz, submission.answers);
    });
  }

  /** Returns `retryAt` as an ISO timestamp, or null while an attempt is allowed. */
  getRetryTime({ lastAttemptAt }) {
    if (!lastAttemptAt) {
      return null;
    }
    const retryTime = addHours(lastAttemptAt, RETRY_DELAY_HOURS);
    return isBefore(this.clock.getCurrentTime(), retryTime) ? retryTime.toISOString() : null;
  }
}
