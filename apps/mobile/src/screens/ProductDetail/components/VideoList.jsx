import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { listVideos } from '../../../utils/productMedia';
import { MediaRow } from './MediaRow';

export function VideoList({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const videos = listVideos(product);

  if (videos.length === 0) {
    return <EmptyState icon="videocam-outline" message={t('product.noVideos')} />;
  }
  return (
    <ListGroup>
      {videos.map((video) => (
        <MediaRow
          key={video.id}
          asset={video}
          onPress={() => navigation.navigate('VideoPlayer', { url: video.url, title: video.title })}
        />
      ))}
    </ListGroup>
  );
}
