import { apiClient } from '../api/apiClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['NewsPage']>} */
export function listNews({ tag, cursor, signal }) {
  return apiClient.get('/news', { params: { tag, cursor }, signal });
}

/** @returns {Promise<Schemas['NewsTagList']>} */
export function listNewsTags() {
  return apiClient.get('/news/tags');
}

/** @returns {Promise<Schemas['NewsItem']>} */
export function getNewsItem(newsId) {
  return apiClient.get(`/news/${newsId}`);
}
