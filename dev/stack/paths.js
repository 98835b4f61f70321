import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const API_DIRECTORY = path.join(ROOT_DIRECTORY, 'services/api');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
export const ADMIN_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/admin');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.dev');
