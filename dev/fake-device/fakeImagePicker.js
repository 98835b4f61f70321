function createPlainPhotoUri(photoNumber) {
  return `file:///cache/photo-${photoNumber}.jpg`;
}

export function createFakeImagePicker(store, { createPhotoUri = createPlainPhotoUri }) {
  let photoCount = 0;

  function createPhoto() {
    photoCount += 1;
    return createPhotoUri(photoCount);
  }

  return {
    requestCameraPermission: async () => store.getState().cameraPermission,
    takePhoto: async () => [createPhoto()],
    pickPhotos: async () => [createPhoto()],
    convertToJpeg: async (uri) => uri,
    async getPendingPhotos() {
      const { pendingPhotoCount } = store.getState();
      store.setState({ pendingPhotoCount: 0 });
      return Array.from({ length: pendingPhotoCount }, createPhoto);
    },
  };
}
