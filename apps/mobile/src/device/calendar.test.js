import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const JOINING_URL = 'https://meet.example/j/42';
const EVENT = {
  title: 'Cisterns',
  startsAt: '2027-03-01T08:00:00Z',
  endsAt: '2027-03-01T10:00:00Z',
};

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ location: 'Hall 2', url: null }, { location: 'Hall 2' }],
  [
    { location: null, url: JOINING_URL },
    { url: JOINING_URL, notes: JOINING_URL },
  ],
])('opens the dialog for %j without null fields', async (fields, expectedFields) => {
  await calendar.openEventDialog({ ...EVENT, ...fields });

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Cisterns',
    startDate: new Date(EVENT.startsAt),
    endDate: new Date(EVENT.endsAt),
    ...expectedFields,
  });
});

it.each(
  Platform.select({
    ios: [
      ['16.7', 1],
      ['17.0', 0],
    ],
    android: [[35, 0]],
  }),
)('requests the permission on version %s %i times', async (version, expectedCount) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  await calendar.openEventDialog(EVENT);

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});
