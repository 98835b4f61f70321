import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { endOfDay } from 'date-fns/endOfDay';
import { isAfter } from 'date-fns/isAfter';
import { parseISO } from 'date-fns/parseISO';

const CANCELLATION_DEADLINE_HOURS = 24;
const MIN_MULTI_DAY_HOURS = 12;
const DAY_COUNTS_BY_PERIOD = { week: 7, month: 30 };

/** `fromDate` is a `YYYY-MM-DD` date while `period` is `custom`. */
export const DEFAULT_EVENT_FILTERS = { mode: 'all', period: 'any', fromDate: null };

export function hasActiveFilter({ mode, period }) {
  return mode !== DEFAULT_EVENT_FILTERS.mode || period !== DEFAULT_EVENT_FILTERS.period;
}

/** Converts filters to the query parameters of `GET /events`. Days are in the phone's time zone. */
export function createEventQuery({ mode, period, fromDate }, currentTime = new Date()) {
  const dayCount = DAY_COUNTS_BY_PERIOD[period];
  return {
    ...(mode !== 'all' && { mode }),
    ...(dayCount && { startsBefore: endOfDay(addDays(currentTime, dayCount)).toISOString() }),
    ...(fromDate && { endsAfter: parseISO(fromDate).toISOString() }),
  };
}

/** Returns `bookable`, or the reason against a booking: `cancelled`, `started` or `full`. */
export function getEventAvailability({ cancelledAt, hasStarted, seatsLeft }) {
  if (cancelledAt) {
    return 'cancelled';
  }
  if (hasStarted) {
    return 'started';
  }
  return seatsLeft === 0 ? 'full' : 'bookable';
}

export function hasSeat({ bookings }, userId) {
  return bookings.some((booking) => booking.userId === userId);
}

/** Returns `state`, or `attendancePending` if the event has ended without a recorded attendance. */
export function getDisplayState({ state, endsAt }, currentTime = new Date()) {
  return state === 'booked' && !isAfter(endsAt, currentTime) ? 'attendancePending' : state;
}

/** The server enforces the deadline; the app only explains it. */
export function hasCancellationDeadlinePassed({ cancellationDeadline }, currentTime = new Date()) {
  return isAfter(currentTime, cancellationDeadline);
}

/** Returns whether a seat that is booked at `currentTime` cannot be cancelled. */
export function isBookingBinding({ startsAt }, currentTime = new Date()) {
  return differenceInHours(startsAt, currentTime) < CANCELLATION_DEADLINE_HOURS;
}

/** An event that only runs past midnight counts as one day. */
export function countEventDays({ startsAt, endsAt }) {
  return differenceInHours(endsAt, startsAt) < MIN_MULTI_DAY_HOURS
    ? 1
    : differenceInCalendarDays(endsAt, startsAt) + 1;
}
