import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { DomainEvent, DomainEvents } from '../../infrastructure/common/domain-events.js';
import { ConflictError, requireFound } from '../../infrastructure/common/errors.js';
import { CompaniesService } from '../../accounts/companies/companies.service.js';
import { BookingsRepository } from './bookings.repository.js';
import { EventsRepository } from './events.repository.js';

/**
 * The only writer of `seatsTaken`. Locks are taken in one order: companies by ID, then events by
 * ID. An event's lock covers its bookings.
 */
@Injectable()
@Dependencies(Clock, DomainEvents, CompaniesService, EventsRepository, BookingsRepository)
export class SeatsService {
  constructor(clock, domainEvents, companiesService, eventsRepository, bookingsRepository) {
    this.clock = clock;
    this.domainEvents = domainEvents;
    this.companiesService = companiesService;
    this.eventsRepository = eventsRepository;
    this.bookingsRepository = bookingsRepository;
  }

  onModuleInit() {
    this.domainEvents.subscribeToEvent(DomainEvent.USERS_DEACTIVATED, (transaction, payload) =>
      this.releaseFutureSeats(transaction, payload),
    );
  }

  /** Locks `companyIds`, then the event. */
  async getEventForUpdate(transaction, eventId, companyIds = []) {
    for (const companyId of [...companyIds].sort()) {
      await this.companiesService.getCompanyForUpdate(transaction, companyId);
    }
    const currentTime = this.clock.getCurrentTime();
    const event = await this.eventsRepository.findEventForUpdate(transaction, eventId, currentTime);
    return requireFound(event, `eventId ${eventId}`);
  }

  /** Returns `{event, booking}`, as they are once the booking's company and event are locked. */
  async getBookingForUpdate(transaction, { id, eventId, companyId }) {
    const event = await this.getEventForUpdate(transaction, eventId, [companyId]);
    return { event, booking: await this.bookingsRepository.findBooking(transaction, id) };
  }

  /** Books a seat for each of `userIds` in the name of `user`, and returns the bookings' IDs. */
  async reserveSeats(transaction, event, user, userIds) {
    if (userIds.length > event.seatsLeft) {
      throw new ConflictError('FULLY_BOOKED', 'Fully booked', { seatsLeft: event.seatsLeft });
    }
    await this.eventsRepository.changeSeatsTaken(transaction, event.id, userIds.length);
    return this.bookingsRepository.insertBookings(transaction, {
      eventId: event.id,
      companyId: user.companyId,
      userIds,
      bookedBy: user.id,
      bookedAt: this.clock.getCurrentTime(),
    });
  }

  /** Cancels `bookings`, each of which must hold a seat, and returns them in their new state. */
  async releaseSeats(transaction, event, bookings) {
    await this.bookingsRepository.updateStates(transaction, bookings, 'cancelled');
    await this.eventsRepository.changeSeatsTaken(transaction, event.id, -bookings.length);
    return bookings.map((booking) => ({ ...booking, state: 'cancelled' }));
  }

  async releaseFutureSeats(transaction, { companyId, userIds }) {
    const events = await this.eventsRepository.listBookedEventsForUpdate(
      transaction,
      userIds,
      this.clock.getCurrentTime(),
    );
    for (const event of events) {
      const bookings = await this.bookingsRepository.listParticipants(
        transaction,
        event.id,
        companyId,
      );
      const userBookings = bookings.filter(
        ({ state, userId }) => state === 'booked' && userIds.includes(userId),
      );
      await this.releaseSeats(transaction, event, userBookings);
    }
  }
}
