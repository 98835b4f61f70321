import { createCertification } from '../certifications/createCertification.js';

const MIXERS = 'Basin and kitchen mixers';
const CISTERNS = 'Concealed cisterns';
const CERAMICS = 'Ceramics';
const APPROVAL = { state: 'approved' };

// By test login. Each has passed the line's quiz in the step that seeds the questionnaires.
const APPLICATIONS = {
  silverOwner: [
    { productLine: CERAMICS, decision: APPROVAL, ageDays: 750 },
    { productLine: MIXERS, decision: APPROVAL },
  ],
  goldOwner: [{ productLine: MIXERS, decision: APPROVAL }, { productLine: CISTERNS }],
  secondGoldOwner: [
    { productLine: CERAMICS, ageDays: 3 },
    { productLine: CISTERNS, decision: APPROVAL },
    { productLine: MIXERS },
  ],
  employee: [
    {
      productLine: CERAMICS,
      decision: {
        state: 'rejected',
        reason:
          'Please attend one of our hands-on trainings first. We look forward to your new application.',
      },
    },
  ],
  germanEmployee: [{ productLine: CERAMICS, decision: APPROVAL }],
};

export async function seedStep(backend, accounts) {
  for (const [loginKey, applications] of Object.entries(APPLICATIONS)) {
    for (const application of applications) {
      await createCertification(backend, accounts.administrator, accounts[loginKey], application);
    }
  }
}
