export const MIN_SCALE = 1;
export const MAX_SCALE = 8;

// A transform is `{scale, x, y}`. Offsets and focal points are relative to the viewport's center.

/** Returns the largest size with `aspectRatio` that fits into `viewport`. */
export function fitContent(viewport, aspectRatio) {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

function clampValue(value, minimum, maximum) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves the content by `change`, but no further than its edges. */
export function panTransform({ scale, x, y }, change, { viewport, content }) {
  'worklet';
  const maxX = Math.max(content.width * scale - viewport.width, 0) / 2;
  const maxY = Math.max(content.height * scale - viewport.height, 0) / 2;
  return {
    scale,
    x: clampValue(x + change.x, -maxX, maxX),
    y: clampValue(y + change.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, and keeps the content under `focalPoint` where it is. */
export function zoomTransform({ scale, x, y }, factor, focalPoint, layout) {
  'worklet';
  const nextScale = clampValue(scale * factor, MIN_SCALE, MAX_SCALE);
  const growth = nextScale / scale - 1;
  const change = { x: (x - focalPoint.x) * growth, y: (y - focalPoint.y) * growth };
  return panTransform({ scale: nextScale, x, y }, change, layout);
}

/** Moves `point`, in fractions of the content's size, as close to the center as the edges allow. */
export function centerTransform({ scale }, point, layout) {
  const { width, height } = layout.content;
  const change = { x: (0.5 - point.x) * width * scale, y: (0.5 - point.y) * height * scale };
  return panTransform({ scale, x: 0, y: 0 }, change, layout);
}
