import { Dependencies, Injectable } from '@nestjs/common';
import { ValidationError } from '../common/errors.js';
import { FileStorage, Visibility } from './file-storage.js';
import { encodeImage } from './image-encoder.js';

const MAX_EDGE_PIXELS = 1200;

/** Stores the public picture that a record names in its `imageUrl`. */
@Injectable()
@Dependencies(FileStorage)
export class CoverImages {
  constructor(fileStorage) {
    this.fileStorage = fileStorage;
  }

  /** Returns the result of `storeReference(imageUrl)`, and keeps no file if that is refused. */
  async saveImage(upload, storeReference) {
    if (!upload) {
      throw new ValidationError({ file: 'An image file is required' });
    }
    const image = await encodeImage(upload, MAX_EDGE_PIXELS);
    const imageUrl = await this.fileStorage.saveBuffer(Visibility.PUBLIC, '.jpg', image);
    return this.fileStorage.deleteFilesOnError([imageUrl], () => storeReference(imageUrl));
  }

  enqueueImageDeletion(transaction, { imageUrl }) {
    return this.fileStorage.enqueueDeletion(transaction, imageUrl ? [imageUrl] : []);
  }
}
