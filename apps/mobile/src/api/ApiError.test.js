import { i18n } from '../i18n/i18n';
import { convertAxiosError } from './ApiError';

it.each([
  [413, { code: 'PAYLOAD_TOO_LARGE' }, /too large to send/],
  [413, '<html>Request Entity Too Large</html>', /too large to send/],
  [502, '<html>Bad Gateway</html>', /not available right now/],
])('has a text for status %i with the body %j', (status, data, expectedText) => {
  const { code } = convertAxiosError({ response: { status, data } });

  expect(i18n.t(`errors.${code}`)).toMatch(expectedText);
});

it.each([
  [1, true],
  [900, false],
])('treats a 429 with retryAfter %i as retryable: %s', (retryAfter, isRetryable) => {
  const response = { status: 429, data: { code: 'RATE_LIMITED', retryAfter } };

  expect(convertAxiosError({ response }).isRetryable).toBe(isRetryable);
});
