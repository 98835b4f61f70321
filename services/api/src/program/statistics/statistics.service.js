import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { Database } from '../../infrastructure/database/database.js';
import { ProductsService } from '../../catalog/products/products.service.js';
import { StatisticsRepository } from './statistics.repository.js';

const DAY_COUNT = 30;
const UNMATCHED_CODE_COUNT = 10;
const UNMATCHED_CANDIDATE_COUNT = 1000;

@Injectable()
@Dependencies(Clock, Database, ProductsService, StatisticsRepository)
export class StatisticsService {
  constructor(clock, database, productsService, statisticsRepository) {
    this.clock = clock;
    this.database = database;
    this.productsService = productsService;
    this.statisticsRepository = statisticsRepository;
  }

  async getStatistics() {
    const currentDate = this.clock.getCurrentDate();
    const [scansPerDay, companiesPerStatus, unmatchedCodes] = await Promise.all([
      this.statisticsRepository.countScansPerDay(this.database, currentDate, DAY_COUNT),
      this.statisticsRepository.countCompaniesPerStatus(this.database, this.clock.getCurrentYear()),
      this.listUnmatchedCodes(currentDate),
    ]);
    return { scansPerDay, companiesPerStatus, unmatchedCodes };
  }

  /** Leaves out the codes that were added to the catalog after their scans. */
  async listUnmatchedCodes(currentDate) {
    const candidates = await this.statisticsRepository.listUnmatchedCodes(
      this.database,
      currentDate,
      DAY_COUNT,
      UNMATCHED_CANDIDATE_COUNT,
    );
    const matches = await this.productsService.findMatches(this.database, candidates);
    return candidates
      .filter((candidate, index) => !matches[index].productId)
      .slice(0, UNMATCHED_CODE_COUNT);
  }
}
