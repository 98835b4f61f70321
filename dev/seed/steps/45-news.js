import { subDays } from 'date-fns';
import { createFormData } from '../../stack/apiClient.js';
import { ARTICLES } from '../news/articles.js';
import { drawNewsCover } from '../news/covers.js';

export async function seedStep(backend, { administrator }) {
  for (const { ageDays, coverName, ...article } of ARTICLES) {
    const publishedAt = ageDays === null ? null : subDays(new Date(), ageDays).toISOString();
    const { id } = await administrator.api.post('/admin/news', { ...article, publishedAt });
    if (coverName) {
      const file = await drawNewsCover(coverName);
      await administrator.api.put(`/admin/news/${id}/image`, createFormData({ file }));
    }
  }
}
