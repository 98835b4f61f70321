import { i18n } from './i18n';

it.each([
  ['de', 'statusRaised.title', { status: 'Silver' }, 'Ihr Betrieb hat Silber erreicht'],
  ['de', 'pointsCredited.title', { points: 1200 }, '1.200 Punkte gutgeschrieben'],
  ['en', 'pointsDeducted.title', { points: 1 }, '1 point deducted'],
  [
    'en',
    'redemptionCancelled.message',
    { points: 300, rewardTitle: 'Wrench 1/2"' },
    'We have refunded 300 points for “Wrench 1/2"”.',
  ],
])('resolves the nested text in the %s notification %s', (language, key, params, expectedText) => {
  expect(i18n.getFixedT(language)(`notificationTypes.${key}`, params)).toBe(expectedText);
});
