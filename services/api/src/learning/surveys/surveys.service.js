import { Dependencies, Injectable } from '@nestjs/common';
import { ConflictError } from '../../infrastructure/common/errors.js';
import { ParticipationService } from '../questionnaires/participation.service.js';

function addCompletion(survey) {
  return { ...survey, completed: survey.passed };
}

function acceptFirstAttempt(survey) {
  if (survey.passed) {
    throw new ConflictError(
      'SURVEY_ALREADY_COMPLETED',
      `User has already completed surveyId ${survey.id}`,
    );
  }
  return { passed: true };
}

@Injectable()
@Dependencies(ParticipationService)
export class SurveysService {
  constructor(participationService) {
    this.participationService = participationService;
  }

  async listSurveys(user, query) {
    const page = await this.participationService.listQuestionnaires('survey', user, query);
    return { ...page, items: page.items.map(addCompletion) };
  }

  findNextSurvey(user) {
    return this.participationService.findNewestUnpassed('survey', user);
  }

  async getSurvey(user, surveyId) {
    return addCompletion(
      await this.participationService.getQuestionnaire('survey', user, surveyId),
    );
  }

  submitAttempt(user, surveyId, submission, idempotencyKey) {
    const request = { user, questionnaireId: surveyId, submission, idempotencyKey };
    return this.participationService.submitAttempt('survey', request, acceptFirstAttempt);
  }
}
