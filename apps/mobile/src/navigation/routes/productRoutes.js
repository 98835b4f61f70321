import { ProductDetailScreen } from '../../screens/ProductDetail/ProductDetailScreen';
import { VideoPlayerScreen } from '../../screens/VideoPlayer/VideoPlayerScreen';

export const productRoutes = [
  { name: 'ProductDetail', component: ProductDetailScreen, titleKey: 'product.title' },
  { name: 'VideoPlayer', component: VideoPlayerScreen, titleKey: 'mediaKinds.video' },
];
