import { getCertificationPhase } from './certificationPhases';

it.each([
  ['eligible', { state: null, quiz: null }],
  ['eligible', { state: null, quiz: { passed: true } }],
  ['quizRequired', { state: null, quiz: { passed: false } }],
  ['applied', { state: 'applied', quiz: { passed: false } }],
  ['rejected', { state: 'rejected', canApply: true }],
  ['expired', { state: 'expired', canApply: true }],
  ['approved', { state: 'approved', canApply: false }],
  ['renewable', { state: 'approved', canApply: true }],
  ['renewalApplied', { state: 'approved', renewal: { state: 'applied' } }],
  ['renewalRejected', { state: 'approved', canApply: true, renewal: { state: 'rejected' } }],
])('returns the phase %s for %j', (expectedName, certification) => {
  expect(getCertificationPhase(certification).name).toBe(expectedName);
});
