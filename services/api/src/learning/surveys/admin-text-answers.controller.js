import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { RequireAdministrator } from '../../infrastructure/access/access-policy.js';
import { ResponseSchema } from '../../infrastructure/http/route-decorators.js';
import { ResultsService } from '../questionnaires/results.service.js';
import { textAnswerListQuerySchema, textAnswerListSchema } from './surveys.schemas.js';

@Controller('admin/survey-text-answers')
@Dependencies(ResultsService)
export class AdminTextAnswersController {
  constructor(resultsService) {
    this.resultsService = resultsService;
  }

  @Get()
  @RequireAdministrator()
  @ResponseSchema(200, textAnswerListSchema)
  @Bind(Query({ schema: textAnswerListQuerySchema }))
  listTextAnswers(query) {
    return this.resultsService.listTextAnswers(query);
  }
}
