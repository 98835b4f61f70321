import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { requireFound } from '../../infrastructure/common/errors.js';
import { createPage } from '../../infrastructure/common/pagination.js';
import { CompaniesService } from '../../accounts/companies/companies.service.js';
import { Database } from '../../infrastructure/database/database.js';
import { IdempotencyService } from '../../infrastructure/idempotency/idempotency.service.js';
import { PointsLedgerService } from '../../loyalty/points/points-ledger.service.js';
import { validateAnswers } from './answers.js';
import { AttemptsRepository } from './attempts.repository.js';
import { QuestionnairesRepository } from './questionnaires.repository.js';

/** Reads published questionnaires, and records attempts. `kind` is `quiz` or `survey`. */
@Injectable()
@Dependencies(
  Clock,
  Database,
  DomainEvents,
  IdempotencyService,
  CompaniesService,
  PointsLedgerService,
  QuestionnairesRepository,
  AttemptsRepository,
)
export class ParticipationService {
  constructor(
    clock,
    database,
    domainEvents,
    idempotencyService,
    companiesService,
    pointsLedgerService,
    questionnairesRepository,
    attemptsRepository,
  ) {
    this.clock = clock;
    this.database = database;
    this.domainEvents = domainEvents;
    this.idempotencyService = idempotencyService;
    this.companiesService = companiesService;
    this.pointsLedgerService = pointsLedgerService;
    this.questionnairesRepository = questionnairesRepository;
    this.attemptsRepository = attemptsRepository;
  }

  onModuleInit() {
    this.domainEvents.subscribeToEvent(DomainEvent.USER_ERASING, (transaction, { userId }) =>
      this.attemptsRepository.eraseTextAnswers(transaction, userId),
    );
  }

  async listQuestionnaires(kind, user, query) {
    const rows = await this.questionnairesRepository.listForUser(
      this.database,
      kind,
      this.clock.getCurrentTime(),
      user.id,
      query,
    );
    return createPage(rows, query.limit, ({ publishedAt, id }) => ({ at: publishedAt, id }));
  }

  /** Skips a questionnaire that has an attempt, unless that was made by `maxAttemptTime`. */
  findNewestUnpassed(kind, user, maxAttemptTime = null) {
    return this.questionnairesRepository.findNewestUnpassed(
      this.database,
      kind,
      this.clock.getCurrentTime(),
      user.id,
      maxAttemptTime,
    );
  }

  async getQuestionnaire(kind, user, questionnaireId) {
    const questionnaire = await this.getPublishedQuestionnaire(
      this.database,
      kind,
      user,
      questionnaireId,
    );
    const company = await this.companiesService.getCompany(user.companyId);
    return { ...questionnaire, companyStatus: company.status };
  }

  /**
   * Stores an attempt, and awards the points if it is the user's first pass.
   * `gradeAttempt(questionnaire)` returns `{passed, scorePct?}`, or throws to refuse the attempt.
   */
  submitAttempt(kind, { user, questionnaireId, submission, idempotencyKey }, gradeAttempt) {
    return this.idempotencyService.runIdempotentTransaction(
      idempotencyKey,
      submission,
      async (transaction) => {
        await this.companiesService.getMembershipForUpdate(transaction, user);
        await this.questionnairesRepository.lockForAttempt(transaction, questionnaireId);
        const questionnaire = await this.getPublishedQuestionnaire(
          transaction,
          kind,
          user,
          questionnaireId,
        );
        validateAnswers(questionnaire, submission);
        return this.recordAttempt(
          transaction,
          user,
          questionnaire,
          submission.answers,
          gradeAttempt(questionnaire),
        );
      },
    );
  }

  async recordAttempt(transaction, user, questionnaire, answers, grade) {
    const isPractice = questionnaire.passed;
    const pointsAwarded = grade.passed && !isPractice ? questionnaire.points : 0;
    await this.attemptsRepository.insertAttempt(transaction, {
      ...grade,
      questionnaireId: questionnaire.id,
      userId: user.id,
      answers,
      isPractice,
      pointsAwarded,
      at: this.clock.getCurrentTime(),
    });
    const { companyPoints, status } = await this.pointsLedgerService.addPointsEntry(transaction, {
      companyId: user.companyId,
      userId: user.id,
      source: questionnaire.kind,
      delta: pointsAwarded,
      description: questionnaire.title,
    });
    return { ...grade, pointsAwarded, companyPoints, status };
  }

  async getPublishedQuestionnaire(executor, kind, user, questionnaireId) {
    const questionnaire = await this.questionnairesRepository.findForUser(
      executor,
      kind,
      this.clock.getCurrentTime(),
      user.id,
      questionnaireId,
    );
    return requireFound(questionnaire, `${kind}Id ${questionnaireId}`);
  }
}
