// Only the legacy API opens the dialog without access to the user's calendars.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

export const calendar = {
  /**
   * Opens the calendar's own dialog for a new entry. Rejects if Android has no calendar app, or if
   * the user of an older iOS denies access.
   */
  async openEventDialog({ title, startsAt, endsAt, location, url }) {
    if (
      Platform.OS === 'ios' &&
      parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
    ) {
      await requestCalendarPermissionsAsync();
    }
    await createEventInCalendarAsync({
      title,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      // iOS rejects a null `location`, and Android ignores `url`.
      ...(location && { location }),
      ...(url && { url, notes: url }),
    });
  },
};
