import { ImageViewerScreen } from '../../screens/ImageViewer/ImageViewerScreen';
import { OfflineLibraryScreen } from '../../screens/OfflineLibrary/OfflineLibraryScreen';
import { PdfViewerScreen } from '../../screens/PdfViewer/PdfViewerScreen';
import { ProductDetailScreen } from '../../screens/ProductDetail/ProductDetailScreen';
import { VideoPlayerScreen } from '../../screens/VideoPlayer/VideoPlayerScreen';

export const productRoutes = [
  {
    name: 'ProductDetail',
    component: ProductDetailScreen,
    titleKey: 'product.title',
    // From iOS 26, panning the exploded drawing to the right would otherwise close the screen.
    options: { fullScreenGestureEnabled: false },
  },
  { name: 'VideoPlayer', component: VideoPlayerScreen, titleKey: 'mediaKinds.video' },
  {
    name: 'ImageViewer',
    component: ImageViewerScreen,
    titleKey: 'mediaKinds.drawing',
    // On iOS, panning a zoomed drawing to the right would otherwise close the screen.
    options: { gestureEnabled: false },
  },
  {
    name: 'PdfViewer',
    component: PdfViewerScreen,
    titleKey: 'mediaKinds.pdf',
    options: { fullScreenGestureEnabled: false },
  },
  { name: 'OfflineLibrary', component: OfflineLibraryScreen, titleKey: 'library.title' },
];
