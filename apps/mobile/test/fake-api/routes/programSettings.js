export const PROGRAM_SETTINGS = {
  manufacturerName: 'Aquellia',
  servicePhone: '+49 30 23125000',
  appDownloadUrl: 'https://manufacturer.example/app',
  privacyNoticeUrl: 'https://manufacturer.example/privacy',
  termsUrl: 'https://manufacturer.example/terms',
  imprintUrl: null,
};

export const handlers = {
  'GET /program-settings': () => PROGRAM_SETTINGS,
};
