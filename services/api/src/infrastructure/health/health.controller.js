import { Controller, Dependencies, Get } from '@nestjs/common';
import { z } from 'zod';
import { AllowAnonymous } from '../access/access-policy.js';
import { Database } from '../database/database.js';
import { ResponseSchema } from '../http/route-decorators.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

@Controller('health')
@Dependencies(Database)
export class HealthController {
  constructor(database) {
    this.database = database;
  }

  @Get()
  @AllowAnonymous()
  @ResponseSchema(200, healthSchema)
  async getHealth() {
    await this.database.executeStatement('SELECT 1');
    return { status: 'ok' };
  }
}
