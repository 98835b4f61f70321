import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../infrastructure/common/clock.js';
import { createPage } from '../../infrastructure/common/pagination.js';
import { Database } from '../../infrastructure/database/database.js';
import { BookingsRepository } from './bookings.repository.js';
import { canAccessBooking, requirePublishedEvent } from './event-rules.js';
import { EventsRepository } from './events.repository.js';

@Injectable()
@Dependencies(Clock, Database, EventsRepository, BookingsRepository)
export class EventsService {
  constructor(clock, database, eventsRepository, bookingsRepository) {
    this.clock = clock;
    this.database = database;
    this.eventsRepository = eventsRepository;
    this.bookingsRepository = bookingsRepository;
  }

  async listEvents(user, query) {
    const events = await this.eventsRepository.listUpcomingEvents(
      this.database,
      user.id,
      query,
      this.clock.getCurrentTime(),
    );
    return createPage(events, query.limit, ({ startsAt, id }) => ({ at: startsAt, id }));
  }

  findNextBookableEvent(user) {
    const currentTime = this.clock.getCurrentTime();
    return this.eventsRepository.findNextBookableEvent(this.database, user.id, currentTime);
  }

  async getEvent(user, eventId) {
    const [event, companyBookings] = await Promise.all([
      this.eventsRepository.findEvent(this.database, eventId, this.clock.getCurrentTime()),
      this.bookingsRepository.listParticipants(this.database, eventId, user.companyId),
    ]);
    const isBooked = companyBookings.some((booking) => booking.userId === user.id);
    return {
      ...requirePublishedEvent(event, eventId),
      isBooked,
      joiningUrl: isBooked ? event.joiningUrl : null,
      bookings: companyBookings.filter((booking) => canAccessBooking(user, booking)),
    };
  }
}
