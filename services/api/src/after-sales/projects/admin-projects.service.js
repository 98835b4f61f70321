import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { requireFound } from '../../infrastructure/common/errors.js';
import { Database } from '../../infrastructure/database/database.js';
import { InstallationRecordsRepository } from './installation-records.repository.js';
import { ProjectErasureRepository } from './project-erasure.repository.js';
import { ProjectsRepository } from './projects.repository.js';

/** Erasure by ID reaches a consumer whose project has no e-mail address to find them by. */
@Injectable()
@Dependencies(
  Clock,
  Database,
  ProjectsRepository,
  InstallationRecordsRepository,
  ProjectErasureRepository,
)
export class AdminProjectsService {
  constructor(clock, database, projectsRepository, recordsRepository, erasureRepository) {
    this.clock = clock;
    this.database = database;
    this.projectsRepository = projectsRepository;
    this.recordsRepository = recordsRepository;
    this.erasureRepository = erasureRepository;
  }

  listProjects(query) {
    return this.projectsRepository.listProjects(this.database, query);
  }

  async getProject(projectId) {
    const project = await this.projectsRepository.findProject(this.database, projectId);
    return requireFound(project, `projectId ${projectId}`);
  }

  async eraseProjectConsumer(projectId) {
    await this.erasureRepository.clearProject(this.database, projectId);
    return this.getProject(projectId);
  }

  listRecords(query) {
    return this.recordsRepository.listRecords(this.database, query, this.clock.getCurrentDate());
  }

  async getRecord(recordId) {
    return requireFound(
      await this.recordsRepository.findRecord(this.database, recordId, this.clock.getCurrentDate()),
      `recordId ${recordId}`,
    );
  }

  async eraseRecordConsumer(recordId) {
    const { projectId } = await this.getRecord(recordId);
    await this.erasureRepository.clearProject(this.database, projectId);
    return this.getRecord(recordId);
  }
}
