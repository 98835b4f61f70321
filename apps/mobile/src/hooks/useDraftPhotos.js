import { useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { storeDraftPhoto } from '../offline/draftPhotos';
import { clearPickerOrigin, getPickerOrigin, savePickerOrigin } from '../offline/pickerOriginStore';
import { useCurrentUser } from '../providers/CurrentUserProvider';
import { useDevice } from '../providers/DeviceProvider';

/** Edits `photoPaths` of a draft `form`, and stores or deletes the corresponding files. */
export function useDraftPhotos(form, maxCount) {
  const device = useDevice();
  const route = useRoute();
  const { id: userId } = useCurrentUser();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const { imagePicker, fileSystem } = device;
  const { photoPaths } = form.values;
  const remainingCount = maxCount - photoPaths.length;

  function updatePhotoPaths(getPaths) {
    form.setValues((values) => ({ ...values, photoPaths: getPaths(values.photoPaths) }));
  }

  async function importPhotos(openPicker) {
    setIsCameraDenied(false);
    savePickerOrigin(userId, route);
    const uris = await openPicker().finally(clearPickerOrigin);
    const newPaths = [];
    try {
      // Some Android galleries ignore the selection limit.
      for (const uri of uris.slice(0, remainingCount)) {
        newPaths.push(await storeDraftPhoto(device, userId, uri));
      }
    } finally {
      updatePhotoPaths((paths) => [...paths, ...newPaths]);
    }
  }

  const { mutate: addPhotos, isPending, isError } = useMutation({ mutationFn: importPhotos });

  useEffect(() => {
    if (getPickerOrigin(userId)) {
      addPhotos(imagePicker.getPendingPhotos);
    }
  }, [addPhotos, imagePicker, userId]);

  async function openCamera() {
    const isGranted = (await imagePicker.requestCameraPermission()) === 'granted';
    setIsCameraDenied(!isGranted);
    return isGranted ? imagePicker.takePhoto() : [];
  }

  function removePhoto(photoPath) {
    updatePhotoPaths((paths) => paths.filter((path) => path !== photoPath));
    return fileSystem.deleteFile(photoPath);
  }

  return {
    items: photoPaths.map((path) => ({ path, uri: fileSystem.getUri(path) })),
    canAdd: remainingCount > 0 && !isPending && !form.isSubmitting,
    isAdding: isPending,
    hasFailed: isError,
    isCameraDenied,
    takePhoto: () => addPhotos(openCamera),
    pickPhotos: () => addPhotos(() => imagePicker.pickPhotos(remainingCount)),
    removePhoto,
    deleteFiles: () => Promise.all(photoPaths.map((path) => fileSystem.deleteFile(path))),
  };
}
