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
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
import { idSchema } from '../../infrastructure/common/schemas.js';
import {
  EmptyResponse,
  FileResponse,
  ResponseSchema,
} from '../../infrastructure/http/route-decorators.js';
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

@Controller('admin/quizzes')
@Dependencies(AuthoringService, ResultsService)
export class AdminQuizzesController {
  constructor(authoringService, resultsService) {
    this.authoringService = authoringService;
    this.resultsService = resultsService;
  }

  @Get()
  @RequireAdministrator()
  @ResponseSchema(200, adminQuizListSchema)
  @Bind(Query({ schema: adminQuizListQuerySchema }))
  listQuizzes(query) {
    return this.authoringService.listQuestionnaires('quiz', query);
  }

  @Get(':id')
  @RequireAdministrator()
  @ResponseSchema(200, adminQuizSchema)
  @Bind(Param('id', { schema: idSchema }))
  getQuiz(quizId) {
    return this.authoringService.getQuestionnaire('quiz', quizId);
  }

  @Get(':id/results')
  @RequireAdministrator()
  @ResponseSchema(200, quizResultsSchema)
  @Bind(Param('id', { schema: idSchema }))
  getResults(quizId) {
    return this.resultsService.getResults('quiz', quizId);
  }

  @Get(':id/export')
  @RequireAdministrator()
  @FileResponse('text/csv')
  @Bind(Param('id', { schema: idSchema }))
  exportAttempts(quizId) {
    return this.resultsService.exportAttempts('quiz', quizId);
  }

  @Post()
  @RequireAdministrator()
  @ResponseSchema(201, adminQuizSchema)
  @Bind(Body({ schema: quizInputSchema }))
  createQuiz(fields) {
    return this.authoringService.createQuestionnaire('quiz', fields);
  }

  @Patch(':id')
  @RequireAdministrator()
  @ResponseSchema(200, adminQuizSchema)
  @Bind(Param('id', { schema: idSchema }), Body({ schema: quizChangesSchema }))
  updateQuiz(quizId, changes) {
    return this.authoringService.updateQuestionnaire('quiz', quizId, changes);
  }

  @Delete(':id')
  @RequireAdministrator()
  @EmptyResponse()
  @Bind(Param('id', { schema: idSchema }))
  deleteQuiz(quizId) {
    return this.authoringService.deleteQuestionnaire('quiz', quizId);
  }
}
