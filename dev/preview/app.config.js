module.exports = {
  name: 'Fitterly preview',
  slug: 'fitterly-preview',
  platforms: ['web'],
  web: { output: 'single', favicon: '../../apps/mobile/assets/icon.png' },
};
