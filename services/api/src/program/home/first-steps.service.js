import { Dependencies, Injectable } from '@nestjs/common';
import { subDays } from 'date-fns';
import { Clock } from '../../infrastructure/common/clock.js';
import { Database } from '../../infrastructure/database/database.js';
import { FirstStepsRepository } from './first-steps.repository.js';

// A one-person company never invites anybody, so the steps also expire with the company's age.
const NEW_COMPANY_DAYS = 30;

@Injectable()
@Dependencies(Clock, Database, FirstStepsRepository)
export class FirstStepsService {
  constructor(clock, database, firstStepsRepository) {
    this.clock = clock;
    this.database = database;
    this.firstStepsRepository = firstStepsRepository;
  }

  async listFirstSteps(user) {
    const progress = await this.firstStepsRepository.findProgress(
      this.database,
      user,
      subDays(this.clock.getCurrentTime(), NEW_COMPANY_DAYS),
    );
    if (!progress) {
      return [];
    }

    const steps = [
      ...(user.role === 'owner' ? [{ type: 'invite', isDone: progress.hasInvited }] : []),
      { type: 'scan', isDone: progress.hasScanned },
      { type: 'quiz', isDone: progress.hasTakenQuiz },
    ];
    return steps.every((step) => step.isDone) ? [] : steps;
  }
}
