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
  adminQuizListQuerySchema,
  adminQuizListSchema,
  adminQuizSchema,
  quizChangesSchema,
  quizInputSchema,
  quizResultsSchema,
} from './quizzes.schemas.js';

const QUIZ_SUBJECT = { resource: 'quizzes', tableName: 'questionnaires', nameSql: 'title' };

@Controller('admin/quizzes')
@Dependencies(AuthoringService, ResultsService)
export class AdminQuizzesController {
  constructor(authoringService, resultsService) {
    this.authoringService = authoringService;
    this.resultsService = resultsService;
  }

  @Get()
  @RequireStaffRole('editor')
  @ResponseSchema(200, adminQuizListSchema)
  @Bind(Query({ schema: adminQuizListQuerySchema }))
  listQuizzes(query) {
    return this.authoringService.listQuestionnaires('quiz', query);
  }

  @Get(':id')
  @RequireStaffRole('editor')
  @ResponseSchema(200, adminQuizSchema)
  @Bind(Param('id', { schema: idSchema }))
  getQuiz(quizId) {
    return this.authoringService.getQuestionnaire('quiz', quizId);
  }

  @Get(':id/results')
  @RequireStaffRole('editor')
  @ResponseSchema(200, quizResultsSchema)
  @Bind(Param('id', { schema: idSchema }))
  getResults(quizId) {
    return this.resultsService.getResults('quiz', quizId);
  }

  @Get(':id/export')
  @RequireAdministrator()
  @FileResponse(XLSX_CONTENT_TYPE)
  @Bind(Param('id', { schema: idSchema }))
  exportAttempts(quizId) {
    return this.resultsService.exportAttempts('quiz', quizId);
  }

  @Post()
  @RequireStaffRole('editor')
  @Audit('createQuiz', QUIZ_SUBJECT)
  @ResponseSchema(201, adminQuizSchema)
  @Bind(Body({ schema: quizInputSchema }), IdempotencyKey())
  createQuiz(fields, idempotencyKey) {
    return this.authoringService.createQuestionnaire('quiz', fields, idempotencyKey);
  }

  @Patch(':id')
  @RequireStaffRole('editor')
  @Audit('updateQuiz', QUIZ_SUBJECT)
  @ResponseSchema(200, adminQuizSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: quizChangesSchema }))
  updateQuiz(quizId, changes) {
    return this.authoringService.updateQuestionnaire('quiz', quizId, changes);
  }

  @Delete(':id')
  @RequireStaffRole('editor')
  @Audit('deleteQuiz', QUIZ_SUBJECT)
  @EmptyResponse()
  @Bind(Param('id', { schema: idSchema }))
  deleteQuiz(quizId) {
    return this.authoringService.deleteQuestionnaire('quiz', quizId);
  }
}
