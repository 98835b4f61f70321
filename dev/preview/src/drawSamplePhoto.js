import { createBlobUri } from './browserFiles';

/** Draws a pipe on a tiled wall, in another color for each photo, and returns the JPEG's URI. */
export function drawSamplePhoto(photoNumber) {
  const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 600 });
  const context = canvas.getContext('2d');
  context.fillStyle = `hsl(${130 + photoNumber * 70} 25% 78%)`;
  context.fillRect(0, 0, canvas.width, canvas.height);

  Object.assign(context, { strokeStyle: 'white', lineWidth: 6 });
  context.stroke(new Path2D('M0 200H800M0 400H800M200 0V600M400 0V600M600 0V600'));
  const pipe = new Path2D('M280 0V360a90 90 0 0 0 180 0V300a70 70 0 0 1 70-70H800');
  for (const [strokeStyle, lineWidth] of [
    ['slategray', 84],
    ['silver', 70],
    ['whitesmoke', 18],
  ]) {
    Object.assign(context, { strokeStyle, lineWidth });
    context.stroke(pipe);
  }

  const base64 = canvas.toDataURL('image/jpeg').split(',')[1];
  return createBlobUri(
    [Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))],
    `photo-${photoNumber}.jpg`,
  );
}
