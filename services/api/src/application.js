import { NestFactory } from '@nestjs/core';
import { AppModule } from './app.module.js';
import { ErrorFilter } from './infrastructure/http/error.filter.js';
import { createHttpAdapter } from './infrastructure/http/http-adapter.js';
import { ValidationPipe } from './infrastructure/http/validation.pipe.js';

export async function createApplication({ config, clock, logger }) {
  const application = await NestFactory.create(
    AppModule.register({ config, clock, logger }),
    await createHttpAdapter(config, logger),
    { logger: ['error', 'warn'], abortOnError: false },
  );
  application.useGlobalFilters(new ErrorFilter());
  application.useGlobalPipes(new ValidationPipe());
  return application;
}
