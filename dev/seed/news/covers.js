import { getVisibleSolids } from '../catalog/models/components.js';
import { PRODUCTS } from '../catalog/products.js';
import { drawScene } from '../catalog/rendering/illustration.js';
import { createElement, rasterizeElements } from '../catalog/rendering/svg.js';

const [WIDTH, HEIGHT] = [1200, 675];

/** A placement is `[materialNumber, center, maxSize]`, in front of a tiled wall. */
const COVERS = {
  thermostat: {
    wallColors: ['#2F7F79', '#0C3B3C'],
    tileSize: [75, 225],
    placements: [['44110300', [600, 335], [620, 500]]],
  },
  cistern: {
    wallColors: ['#FDE8C8', '#E9B872'],
    tileSize: [240, 112.5],
    placements: [['45010000', [600, 335], [600, 560]]],
  },
  finishes: {
    wallColors: ['#F6DDD2', '#D29C8A'],
    tileSize: [135, 135],
    placements: [
      ['41010100', [270, 345], [290, 400]],
      ['41010200', [600, 345], [290, 400]],
      ['41010300', [930, 345], [290, 400]],
    ],
  },
  shower: {
    wallColors: ['#D3E9FB', '#79ADDD'],
    tileSize: [75, 75],
    placements: [['43210200', [600, 335], [700, 440]]],
  },
  kitchen: {
    wallColors: ['#3B5488', '#141F3C'],
    tileSize: [240, 75],
    placements: [['42010300', [600, 335], [600, 520]]],
  },
  ceramics: {
    wallColors: ['#A9C1A4', '#55745A'],
    tileSize: [300, 225],
    placements: [['47110600', [600, 335], [620, 460]]],
  },
};

function createDefinitions({ wallColors, tileSize: [width, height] }) {
  return `<defs>
    <radialGradient id="wall" cx="0.35" cy="0.2" r="1">
      <stop stop-color="${wallColors[0]}"/><stop offset="1" stop-color="${wallColors[1]}"/>
    </radialGradient>
    <pattern id="tiles" width="${width}" height="${height}" patternUnits="userSpaceOnUse">
      <rect width="${width}" height="${height}" fill="none" stroke="white" stroke-opacity="0.2" stroke-width="4"/>
    </pattern>
    <filter id="wallShadow" x="-30%" y="-30%" width="180%" height="180%" color-interpolation-filters="sRGB">
      <feDropShadow dx="18" dy="24" stdDeviation="16" flood-opacity="0.35"/>
    </filter>
  </defs>`;
}

function drawProduct([materialNumber, center, maxSize]) {
  const { design, finish } = PRODUCTS.find((product) => product.materialNumber === materialNumber);
  const scene = { solids: getVisibleSolids(design.model), camera: design.model.camera, finish };
  const { elements } = drawScene(scene, center, maxSize, materialNumber);
  return createElement('g', { filter: 'url(#wallShadow)' }, elements);
}

export async function drawNewsCover(coverName) {
  const cover = COVERS[coverName];
  const image = rasterizeElements(
    [WIDTH, HEIGHT],
    [
      createDefinitions(cover),
      ['wall', 'tiles'].map((id) =>
        createElement('rect', { width: WIDTH, height: HEIGHT, fill: `url(#${id})` }),
      ),
      cover.placements.map(drawProduct),
    ],
  );
  return new File([await image.jpeg({ quality: 92 }).toBuffer()], `${coverName}.jpg`);
}
