import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { AppModule } from '../app.module.js';
import { createOpenApiDocument } from '../infrastructure/http/openapi.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  // Preview mode instantiates no provider, so no configuration or database is needed.
  const application = await NestFactory.create(AppModule.register({}), new FastifyAdapter(), {
    preview: true,
    logger: ['error'],
  });
  const json = JSON.stringify(createOpenApiDocument(application), null, 2);
  await writeFile(new URL('../../openapi.json', import.meta.url), `${json}\n`);
});
