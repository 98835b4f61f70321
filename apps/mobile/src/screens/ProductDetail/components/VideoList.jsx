import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ui/ListGroup/ListGroup';
import { listVideos } from '../../../utils/productMedia';
import { EmptyMediaList } from './EmptyMediaList';
import { MediaRow } from './MediaRow';

export function VideoList({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const videos = listVideos(product);

  if (videos.length === 0) {
    return (
      <EmptyMediaList
        product={product}
        mediaGroup="videos"
        icon="videocam-outline"
        message={t('product.noVideos')}
      />
    );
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
