import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  Param,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import {
  RequireAdministrator,
  RequireStaffRole,
} from '../../infrastructure/access/access-policy.js';
import { Audit } from '../../infrastructure/audit-log/audit.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import {
  EmptyResponse,
  FileResponse,
  ResponseSchema,
} from '../../infrastructure/http/route-decorators.js';
import { XLSX_CONTENT_TYPE } from '../../infrastructure/spreadsheets/xlsx-writer.js';
import { IdempotencyKey } from '../../infrastructure/idempotency/idempotency-key.js';
import { AuthoringService } from '../questionnaires/authoring.service.js';
import { ResultsService } from '../questionnaires/results.service.js';
import {
  adminSurveyListQuerySchema,
  adminSurveyListSchema,
  adminSurveySchema,
  surveyChangesSchema,
  surveyInputSchema,
  surveyResultsSchema,
} from './surveys.schemas.js';

const SURVEY_SUBJECT = { resource: 'surveys', tableName: 'questionnaires', nameSql: 'title' };

@Controller('admin/surveys')
@Dependencies(AuthoringService, ResultsService)
export class AdminSurveysController {
  constructor(authoringService, resultsService) {
    this.authoringService = authoringService;
    this.resultsService = resultsService;
  }

  @Get()
  @RequireStaffRole('editor')
  @ResponseSchema(200, adminSurveyListSchema)
  @Bind(Query({ schema: adminSurveyListQuerySchema }))
  listSurveys(query) {
    return this.authoringService.listQuestionnaires('survey', query);
  }

  @Get(':id')
  @RequireStaffRole('editor')
  @ResponseSchema(200, adminSurveySchema)
  @Bind(Param('id', { schema: idSchema }))
  getSurvey(surveyId) {
    return this.authoringService.getQuestionnaire('survey', surveyId);
  }

  @Get(':id/results')
  @RequireStaffRole('editor')
  @ResponseSchema(200, surveyResultsSchema)
  @Bind(Param('id', { schema: idSchema }))
  getResults(surveyId) {
    return this.resultsService.getResults('survey', surveyId);
  }

  @Get(':id/export')
  @RequireAdministrator()
  @FileResponse(XLSX_CONTENT_TYPE)
  @Bind(Param('id', { schema: idSchema }))
  exportAttempts(surveyId) {
    return this.resultsService.exportAttempts('survey', surveyId);
  }

  @Post()
  @RequireStaffRole('editor')
  @Audit('createSurvey', SURVEY_SUBJECT)
  @ResponseSchema(201, adminSurveySchema)
  @Bind(Body({ schema: surveyInputSchema }), IdempotencyKey())
  createSurvey(fields, idempotencyKey) {
    return this.authoringService.createQuestionnaire('survey', fields, idempotencyKey);
  }

  @Patch(':id')
  @RequireStaffRole('editor')
  @Audit('updateSurvey', SURVEY_SUBJECT)
  @ResponseSchema(200, adminSurveySchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: surveyChangesSchema }))
  updateSurvey(surveyId, changes) {
    return this.authoringService.updateQuestionnaire('survey', surveyId, changes);
  }

  @Delete(':id')
  @RequireStaffRole('editor')
  @Audit('deleteSurvey', SURVEY_SUBJECT)
  @EmptyResponse()
  @Bind(Param('id', { schema: idSchema }))
  deleteSurvey(surveyId) {
    return this.authoringService.deleteQuestionnaire('survey', surveyId);
  }
}
