import { Dependencies, Injectable } from '@nestjs/common';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { ProjectErasureRepository } from './project-erasure.repository.js';

function countClearedRows(projects) {
  return {
    projectCount: projects.length,
    recordCount: projects.reduce((sum, project) => sum + project.recordCount, 0),
  };
}

@Injectable()
@Dependencies(DomainEvents, ProjectErasureRepository)
export class ProjectErasureService {
  constructor(domainEvents, repository) {
    this.domainEvents = domainEvents;
    this.repository = repository;
  }

  onModuleInit() {
    const { domainEvents, repository } = this;
    domainEvents.subscribeToEvent(DomainEvent.CONSUMER_ERASING, async (transaction, { email }) =>
      countClearedRows(await repository.clearConsumerProjects(transaction, email)),
    );
    domainEvents.subscribeToEvent(
      DomainEvent.WARRANTY_CONSUMER_ERASED,
      (transaction, { warranties }) => this.clearWarrantyProjects(transaction, warranties),
    );
    domainEvents.subscribeToEvent(
      DomainEvent.CUSTOMER_REQUEST_REOPENED,
      (transaction, { requestId }) => repository.clearRequestProjects(transaction, requestId),
    );
    domainEvents.subscribeToEvent(DomainEvent.COMPANY_SUSPENDED, (transaction, { companyId }) =>
      repository.clearCompanyRequestProjects(transaction, companyId),
    );
    domainEvents.subscribeToEvent(DomainEvent.COMPANY_CLOSED, (transaction, { companyId }) =>
      repository.deleteCompanyProjects(transaction, companyId),
    );
  }

  /** The owner can have added or corrected the e-mail address in the extension only. */
  async clearWarrantyProjects(transaction, warranties) {
    const projects = [];
    for (const warranty of warranties) {
      const rows = warranty.projectId
        ? await this.repository.clearProject(transaction, warranty.projectId)
        : await this.repository.clearWarrantyFormProjects(transaction, warranty);
      projects.push(...rows);
    }
    return countClearedRows(projects);
  }
}
