import { Dependencies, Injectable } from '@nestjs/common';
import { addHours, isBefore } from 'date-fns';
import { Clock } from '../common/clock.js';
import { ApiError, ConflictError } from '../common/errors.js';
import { AttemptsRepository } from '../questionnaires/attempts.repository.js';
import { ParticipationService } from '../questionnaires/participation.service.js';
import { QuestionnairesRepository } from '../questionnaires/questionnaires.repository.js';

const RETRY_DELAY_HOURS = 24;

function gradeAnswers({ questions, passMark }, answers) {
  const correctCount = questions.filter(
    ({ correctIndex }, index) => answers[index] === correctIndex,
  ).length;
  const scorePct = Math.floor((correctCount * 100) / questions.length);
  return { scorePct, passed: scorePct >= passMark };
}

@Injectable()
@Dependencies(Clock, ParticipationService, QuestionnairesRepository, AttemptsRepository)
export class QuizzesService {
  constructor(clock, participationService, questionnairesRepository, attemptsRepository) {
    this.clock = clock;
    this.participationService = participationService;
    this.questionnairesRepository = questionnairesRepository;
    this.attemptsRepository = attemptsRepository;
  }

  async listQuizzes(user, query) {
    const page = await this.participationService.listQuestionnaires('quiz', user, query);
    return {
      ...page,
      items: page.items.map((quiz) => ({ ...quiz, retryAt: this.getRetryTime(quiz) })),
    };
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

  /** Returns `{id, title, productLineId}` of the lines' published quizzes, newest first. */
  listPublishedQuizzes(executor, productLineIds) {
    return this.questionnairesRepository.listForProductLines(
      executor,
      productLineIds,
      this.clock.getCurrentTime(),
    );
  }

  /**
   * Returns `{id, productLineId, quizId, quizTitle, scorePct, at}` of the user's latest pass in each
   * line. A pass of a quiz that was unpublished since counts, and a practice attempt does not.
   */
  listPassingAttempts(executor, userId, productLineIds) {
    return this.attemptsRepository.listPassingAttempts(executor, userId, productLineIds);
  }

  /** Returns the end of the wait as an ISO timestamp, or null while an attempt is allowed. */
  getRetryTime({ lastAttemptAt }) {
    if (!lastAttemptAt) {
      return null;
    }
    const retryTime = addHours(lastAttemptAt, RETRY_DELAY_HOURS);
    return isBefore(this.clock.getCurrentTime(), retryTime) ? retryTime.toISOString() : null;
  }
}
