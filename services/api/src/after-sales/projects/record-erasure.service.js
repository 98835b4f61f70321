import { Dependencies, Injectable } from '@nestjs/common';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { InstallationRecordsRepository } from './installation-records.repository.js';

@Injectable()
@Dependencies(DomainEvents, InstallationRecordsRepository)
export class RecordErasureService {
  constructor(domainEvents, recordsRepository) {
    this.domainEvents = domainEvents;
    this.recordsRepository = recordsRepository;
  }

  onModuleInit() {
    this.domainEvents.subscribeToEvent(DomainEvent.CONSUMER_ERASING, (transaction, { email }) =>
      this.recordsRepository.clearConsumer(transaction, { email }),
    );
    // The owner can have added or corrected the e-mail address in the warranty form only.
    this.domainEvents.subscribeToEvent(
      DomainEvent.WARRANTY_CONSUMER_ERASED,
      (transaction, { companyId, serial }) =>
        this.recordsRepository.clearConsumer(transaction, { companyId, serial }),
    );
    this.domainEvents.subscribeToEvent(DomainEvent.COMPANY_CLOSED, (transaction, { companyId }) =>
      this.recordsRepository.deleteCompanyRecords(transaction, companyId),
    );
  }
}
