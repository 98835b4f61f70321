import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { FileStorage, Visibility } from '../../infrastructure/files/file-storage.js';
import { TicketMessagesRepository } from './ticket-messages.repository.js';
import { TicketsRepository } from './tickets.repository.js';

/** Stores and reads a ticket's messages and photo files. The caller checks access to the ticket. */
@Injectable()
@Dependencies(Clock, DomainEvents, FileStorage, TicketMessagesRepository, TicketsRepository)
export class TicketMessagesService {
  constructor(clock, domainEvents, fileStorage, ticketMessagesRepository, ticketsRepository) {
    this.clock = clock;
    this.domainEvents = domainEvents;
    this.fileStorage = fileStorage;
    this.ticketMessagesRepository = ticketMessagesRepository;
    this.ticketsRepository = ticketsRepository;
  }

  onModuleInit() {
    this.domainEvents.subscribeToEvent(DomainEvent.USER_ERASING, (transaction, { userId }) =>
      this.deleteUserPhotos(transaction, userId),
    );
  }

  async listMessages(executor, ticketId) {
    const messages = await this.ticketMessagesRepository.listMessages(executor, ticketId);
    return messages.map((message) => ({
      ...message,
      photoUrls: message.photoUrls.map((url) => this.fileStorage.signUrl(url)),
    }));
  }

  /**
   * A message with `administratorId` answers the ticket, and one without opens it. With `photos`,
   * which are JPEG buffers, call this last in `transaction`: a later rollback would orphan them.
   */
  async addMessage(transaction, ticketId, { administratorId = null, text, photos = [] }) {
    const at = this.clock.getCurrentTime();
    const status = administratorId ? 'answered' : 'open';
    await this.ticketsRepository.updateStatus(transaction, ticketId, status, at);

    const photoUrls = [];
    try {
      for (const photo of photos) {
        photoUrls.push(await this.fileStorage.saveBuffer(Visibility.PRIVATE, '.jpg', photo));
      }
      const message = { ticketId, administratorId, text, photoUrls, at };
      await this.ticketMessagesRepository.insertMessage(transaction, message);
    } catch (error) {
      await this.fileStorage.deleteFiles(photoUrls);
      throw error;
    }
  }

  async deleteUserPhotos(transaction, userId) {
    const photoUrls = await this.ticketMessagesRepository.listUserPhotoUrls(transaction, userId);
    await this.fileStorage.enqueueDeletion(transaction, photoUrls);
  }
}
