import { tz } from '@date-fns/tz';
import { addDays, format, getYear, startOfDay } from 'date-fns';

/** The only source of the current time. Days and years are those of the program's time zone. */
export class Clock {
  constructor(timeZone) {
    this.timeZoneOptions = { in: tz(timeZone) };
  }

  getCurrentTime() {
    return new Date();
  }

  /** Returns the date as `YYYY-MM-DD`. */
  getCurrentDate() {
    return format(this.getCurrentTime(), 'yyyy-MM-dd', this.timeZoneOptions);
  }

  getCurrentYear() {
    return getYear(this.getCurrentTime(), this.timeZoneOptions);
  }

  getStartOfNextDay() {
    return new Date(addDays(startOfDay(this.getCurrentTime(), this.timeZoneOptions), 1));
  }
}
