import { subDays } from 'date-fns';
import { createFormData } from '../../stack/apiClient.js';
import { drawRewardPicture } from '../rewards/pictures.js';
import { REWARDS } from '../rewards/rewards.js';

export async function seedStep(backend, { administrator }) {
  const publishedAt = subDays(new Date(), 30).toISOString();
  for (const [pictureName, reward] of Object.entries(REWARDS)) {
    const { id } = await administrator.api.post('/admin/rewards', { ...reward, publishedAt });
    const file = await drawRewardPicture(pictureName);
    await administrator.api.put(`/admin/rewards/${id}/image`, createFormData({ file }));
  }
}
