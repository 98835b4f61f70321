import { Dependencies, Injectable } from '@nestjs/common';
import { CompaniesService } from '../../accounts/companies/companies.service.js';
import { Clock } from '../../infrastructure/common/clock.js';
import { ConflictError, OwnerOnlyError, requireFound } from '../../infrastructure/common/errors.js';
import { createPage } from '../../infrastructure/common/pagination.js';
import { Database } from '../../infrastructure/database/database.js';
import { IdempotencyService } from '../../infrastructure/idempotency/idempotency.service.js';
import { DailyQuotas } from '../../infrastructure/quotas/daily-quotas.js';
import { InstallationRecordsRepository } from './installation-records.repository.js';
import { ProjectsRepository } from './projects.repository.js';

const PROJECT_QUOTA = { name: 'projects', limit: 200 };

/** Takes a project or a record, which its author and the owners may delete. */
export function assertDeletionAllowed(member, { userId }) {
  if (member.role !== 'owner' && member.id !== userId) {
    throw new OwnerOnlyError();
  }
}

@Injectable()
@Dependencies(
  Clock,
  Database,
  DailyQuotas,
  IdempotencyService,
  CompaniesService,
  ProjectsRepository,
  InstallationRecordsRepository,
)
export class ProjectsService {
  constructor(
    clock,
    database,
    dailyQuotas,
    idempotencyService,
    companiesService,
    projectsRepository,
    recordsRepository,
  ) {
    this.clock = clock;
    this.database = database;
    this.dailyQuotas = dailyQuotas;
    this.idempotencyService = idempotencyService;
    this.companiesService = companiesService;
    this.projectsRepository = projectsRepository;
    this.recordsRepository = recordsRepository;
  }

  /** Each project is complete, so that the app can open and search a loaded page offline. */
  async listProjects(user, query) {
    const rows = await this.projectsRepository.listCompanyProjects(
      this.database,
      user.companyId,
      query,
      this.clock.getCurrentDate(),
    );
    const page = createPage(rows, query.limit, ({ updatedAt, id }) => ({ at: updatedAt, id }));
    return { ...page, items: await this.addRecords(this.database, page.items) };
  }

  async getProject(user, projectId, executor = this.database) {
    const row = await this.getProjectRow(executor, user, projectId);
    const [project] = await this.addRecords(executor, [row]);
    return project;
  }

  /** A repeat of `input.id` has no effect, and returns the stored project. */
  createProject(user, input) {
    return this.companiesService.runMemberTransaction(user, async (transaction, membership) => {
      const { companyId } = user;
      if (!(await this.projectsRepository.findCompanyProject(transaction, companyId, input.id))) {
        await this.insertProject(transaction, membership, input);
      }
      // Answers 404 if the ID belongs to another company's project.
      return this.getProject(user, input.id, transaction);
    });
  }

  async updateProject(user, projectId, changes, idempotencyKey) {
    await this.runEdit(user, changes, idempotencyKey, (transaction) =>
      this.applyChanges(transaction, user, projectId, changes),
    );
    return this.getProject(user, projectId);
  }

  deleteProject(user, projectId) {
    return this.companiesService.runMemberTransaction(user, async (transaction, { member }) => {
      assertDeletionAllowed(member, await this.getProjectRow(transaction, user, projectId));
      await this.projectsRepository.deleteProject(transaction, projectId);
    });
  }

  /** The key keeps an edit that is repeated after a lost response from undoing a later edit. */
  runEdit(user, changes, idempotencyKey, callback) {
    return this.idempotencyService.runIdempotentTransaction(
      idempotencyKey,
      changes,
      async (transaction) => {
        await this.companiesService.getMembershipForUpdate(transaction, user);
        await callback(transaction);
        // The stored result must hold no consumer data.
        return null;
      },
    );
  }

  /** An edit made offline must not restore a cleared consumer. */
  async applyChanges(transaction, { companyId }, projectId, changes) {
    const storedProject = requireFound(
      await this.projectsRepository.findCompanyProjectForUpdate(transaction, companyId, projectId),
      `projectId ${projectId}`,
    );
    if (storedProject.consumerName === null) {
      throw new ConflictError(
        'CONSUMER_ERASED',
        `The consumer of projectId ${projectId} has been erased`,
      );
    }
    const project = { ...storedProject, ...changes };
    await this.projectsRepository.updateProject(transaction, project, this.clock.getCurrentTime());
  }

  markProjectUpdated(transaction, projectId) {
    const updatedAt = this.clock.getCurrentTime();
    return this.projectsRepository.markProjectUpdated(transaction, projectId, updatedAt);
  }

  async getProjectRow(executor, { companyId }, projectId) {
    return requireFound(
      await this.projectsRepository.findCompanyProject(executor, companyId, projectId),
      `projectId ${projectId}`,
    );
  }

  async insertProject(transaction, { company, member }, input) {
    const { id, customerRequestId } = input;
    if (await this.projectsRepository.findTombstone(transaction, company.id, id)) {
      throw new ConflictError(
        'PROJECT_DELETED',
        `The project with projectId ${id} has been deleted`,
      );
    }
    if (customerRequestId && member.role !== 'owner') {
      throw new OwnerOnlyError();
    }
    await this.dailyQuotas.consumeQuota(transaction, PROJECT_QUOTA, member.id);

    const keepsConsumer =
      !customerRequestId || (await this.hasContactAccess(transaction, company, customerRequestId));
    await this.projectsRepository.insertProject(
      transaction,
      member,
      keepsConsumer ? input : { id },
      this.clock.getCurrentTime(),
    );
  }

  async hasContactAccess(transaction, company, requestId) {
    const request = await this.projectsRepository.findAcceptedRequestForShare(
      transaction,
      company.id,
      requestId,
    );
    return request !== null && !company.isSuspended;
  }

  async addRecords(executor, projects) {
    const records = await this.recordsRepository.listProjectRecords(
      executor,
      projects.map((project) => project.id),
      this.clock.getCurrentDate(),
    );
    return projects.map((project) => ({
      ...project,
      records: records.filter((record) => record.projectId === project.id),
    }));
  }
}
