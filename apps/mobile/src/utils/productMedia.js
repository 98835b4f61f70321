import { canPlayVideo } from './canPlayVideo';
import { formatProductName } from './productNames';

export function listVideos(product) {
  return product.media.filter((asset) => asset.kind === 'video');
}

export function listPlayableVideos(product) {
  return listVideos(product).filter((video) => canPlayVideo(video.url));
}

/** Returns the drawings, PDFs and BIM files. */
export function listDocuments(product) {
  return product.media.filter((asset) => asset.kind !== 'video');
}

/** Names a shared file so that its recipient can tell which product it belongs to. */
export function createFileTitle(product, asset) {
  return `${asset.title} - ${formatProductName(product)}`;
}
