export const MEDIA_KIND_CHOICES = [
  { id: 'video', name: 'Video' },
  { id: 'drawing', name: 'Drawing' },
  { id: 'bim', name: 'BIM file' },
  { id: 'pdf', name: 'Document' },
];

/** An `image` becomes one of the product's pictures, which have no title. */
export const FILE_KIND_CHOICES = [{ id: 'image', name: 'Picture' }, ...MEDIA_KIND_CHOICES];
