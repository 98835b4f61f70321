import { interpolateVectors } from '../geometry/vectors.js';

// A tone runs from 0 (shadow) to 1 (highlight). `sideTones` run across a round surface from left
// to right, and `faceTones` diagonally over a flat one.
const POLISHED = {
  sideTones: [0.3, 0.62, 0.9, 1, 1, 0.9, 0.74, 0.6, 0.5, 0.06, 0.02, 0.2, 0.6, 0.92, 0.7, 0.22],
  faceTones: [1, 0.88, 0.7, 0.52, 0.44, 0.7],
};
const BRUSHED = {
  sideTones: [0.35, 0.7, 0.98, 0.88, 0.62, 0.38, 0.22, 0.36, 0.58, 0.26],
  faceTones: [0.6, 0.88, 0.64, 0.42],
};
const MATTE = {
  sideTones: [0.45, 0.8, 0.95, 0.72, 0.52, 0.36, 0.24, 0.3],
  faceTones: [0.85, 0.68, 0.5],
};
const GLAZED = {
  sideTones: [0.5, 0.8, 0.96, 0.8, 0.66, 0.48, 0.3, 0.4],
  faceTones: [0.97, 0.86, 0.66],
};
const CONCAVE = { sideTones: [0.5, 0.5], faceTones: [0.05, 0.3, 0.55, 0.8, 0.9] };

const CERAMIC_COLORS = ['#939eab', '#d5dbe2', '#ffffff'];

/** `colors` are those of the tones 0, 0.5 and 1. */
export const MATERIALS = {
  chrome: { ...POLISHED, colors: ['#14181d', '#a3adb8', '#ffffff'] },
  'brushed steel': { ...BRUSHED, colors: ['#3d3f41', '#a6a7a6', '#f6f6f3'] },
  'brushed brass': { ...BRUSHED, colors: ['#54390f', '#c39e55', '#fcefc6'] },
  'brushed copper': { ...BRUSHED, colors: ['#4d2413', '#bd7d5b', '#fcdfcb'] },
  'matte black': { ...MATTE, colors: ['#08090a', '#222428', '#585c63'] },
  white: { ...GLAZED, colors: CERAMIC_COLORS },
  bowl: { ...CONCAVE, colors: CERAMIC_COLORS },
  bore: { ...CONCAVE, colors: ['#090b0d', '#262b31', '#59616b'] },
  rubber: { ...MATTE, colors: ['#050506', '#1d1f22', '#62666c'] },
  gray: { ...MATTE, colors: ['#4a515a', '#8d96a1', '#d3d9df'] },
  blue: { ...MATTE, colors: ['#0b2f63', '#1c62b8', '#69a7ec'] },
  red: { ...MATTE, colors: ['#6b1111', '#c9302c', '#f2837c'] },
};

function sampleRamp(vectors, fraction) {
  const position = Math.min(Math.max(fraction, 0), 1) * (vectors.length - 1);
  const index = Math.min(Math.floor(position), vectors.length - 2);
  return interpolateVectors(vectors[index], vectors[index + 1], position - index);
}

export function getToneColor({ colors }, tone) {
  const channels = colors.map((color) =>
    [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16)),
  );
  return `rgb(${sampleRamp(channels, tone).map(Math.round)})`;
}

export function getSideColor(material, fraction) {
  const [tone] = sampleRamp(
    material.sideTones.map((sideTone) => [sideTone]),
    fraction,
  );
  return getToneColor(material, tone);
}
