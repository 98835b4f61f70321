import { Dependencies, Injectable } from '@nestjs/common';
import { CompaniesService } from '../../accounts/companies/companies.service.js';
import { Clock } from '../../infrastructure/common/clock.js';
import { requireFound, ValidationError } from '../../infrastructure/common/errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { WarrantiesService } from '../warranties/warranties.service.js';
import { ProjectsRepository } from './projects.repository.js';
import { ProjectsService } from './projects.service.js';

function selectRecords({ records }, recordIds) {
  return [...new Set(recordIds)].map((recordId) => {
    const record = requireFound(
      records.find(({ id }) => id === recordId),
      `recordId ${recordId}`,
    );
    if (!record.serial) {
      throw new ValidationError({ recordIds: `recordId ${recordId} has no serial` });
    }
    return record;
  });
}

@Injectable()
@Dependencies(
  Clock,
  Database,
  CompaniesService,
  ProjectsService,
  WarrantiesService,
  ProjectsRepository,
)
export class ProjectWarrantiesService {
  constructor(
    clock,
    database,
    companiesService,
    projectsService,
    warrantiesService,
    projectsRepository,
  ) {
    this.clock = clock;
    this.database = database;
    this.companiesService = companiesService;
    this.projectsService = projectsService;
    this.warrantiesService = warrantiesService;
    this.projectsRepository = projectsRepository;
  }

  /** Takes the consumer and the dates from the stored project, never from the caller's copy. */
  async grantWarranties(owner, projectId, input, idempotencyKey) {
    const { recordIds, ...changes } = input;
    const items = await this.warrantiesService.grantWarranties(
      owner,
      { input, idempotencyKey },
      async (transaction) => {
        await this.projectsService.applyChanges(transaction, owner, projectId, changes);
        const project = await this.projectsService.getProject(owner, projectId, transaction);
        const { consumerName, consumerEmail } = project;
        const units = selectRecords(project, recordIds);
        if (!consumerEmail) {
          throw new ValidationError({
            consumerEmail: `Required, since projectId ${projectId} has none`,
          });
        }
        return { projectId, consumerName, consumerEmail, units };
      },
    );
    return { items };
  }

  /**
   * Returns the projects whose time for an extension ends soon, earliest deadline first.
   * Returns none while the company cannot grant one.
   */
  async listLapsingProjects(companyId) {
    const projects = await this.projectsRepository.listLapsingProjects(
      this.database,
      companyId,
      this.clock.getCurrentDate(),
    );
    if (projects.length === 0) {
      return projects;
    }
    const company = await this.companiesService.getCompany(companyId);
    const { remainingCount } = await this.warrantiesService.getAllowance(this.database, company);
    return remainingCount > 0 ? projects : [];
  }
}
