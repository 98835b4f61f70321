const WEBSITE_URL = 'https://www.aquellia.example';

export async function seedStep(backend, { administrator }) {
  await administrator.api.put('/admin/program-settings', {
    servicePhone: '+49 30 23125000',
    appDownloadUrl: `${WEBSITE_URL}/fitterly`,
    privacyNoticeUrl: `${WEBSITE_URL}/fitterly/privacy`,
    termsUrl: `${WEBSITE_URL}/fitterly/terms`,
    imprintUrl: `${WEBSITE_URL}/imprint`,
    guarantorAddress: 'Quellenweg 1, 10115 Berlin',
    warrantyTerms:
      'Covers defects in material and workmanship. Wear parts and limescale are excluded.',
  });
}
