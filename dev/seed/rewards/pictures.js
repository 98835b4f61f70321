import { rasterizeElements } from '../catalog/rendering/svg.js';

const BLUE = '#2563EB';
const NAVY = '#1E3A8A';
const DARK = '#1E293B';
const SLATE = '#475569';
const STEEL = '#CBD5E1';
const AMBER = '#FBBF24';

function drawLogo(x, y, scale) {
  return `<path transform="translate(${x} ${y}) scale(${scale})" fill="white"
    d="M0-14C6-5 10 0 10 5A10 10 0 0 1-10 5C-10 0-6-5 0-14Z"/>`;
}

function drawBox(x, y, width, height, radius, fill) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function drawCircle(x, y, radius, fill) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

function drawShape(pathData, fill) {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

function drawLine(pathData, color, width) {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

// Each picture is drawn on 200 by 200 units, with its baseline at y = 176.
const PICTURES = {
  mug: [
    drawLine('M126 72h16q14 0 14 14v28q0 14-14 14h-20', DARK, 9),
    drawShape('M56 52h76l-8 114q-1 10-11 10H75q-10 0-11-10Z', BLUE),
    drawShape('M116 52h16l-8 114q-1 10-11 10h-5Z', NAVY),
    drawBox(54, 44, 80, 12, 2, STEEL),
    drawBox(52, 30, 84, 16, 6, DARK),
    drawBox(66, 24, 26, 8, 3, SLATE),
    drawLogo(90, 110, 1.4),
  ],
  workLight: [
    drawLine('M72 50V38q0-8 8-8h40q8 0 8 8v12', DARK, 8),
    drawLine('M40 95 26 172h148L160 95', SLATE, 7),
    drawBox(38, 48, 124, 98, 16, BLUE),
    drawBox(50, 60, 100, 74, 8, '#FEF3C7'),
    [70, 90, 110, 130].map((x) => [77, 97, 117].map((y) => drawCircle(x, y, 6, AMBER))),
    [37, 163].map((x) => drawCircle(x, 97, 8, DARK)),
  ],
  toolBag: [
    drawBox(46, 38, 13, 34, 5, AMBER),
    drawBox(50, 70, 5, 20, 0, STEEL),
    drawLine('M146 90V56m-8-16q-3 16 8 16t8-16', '#94A3B8', 8),
    drawShape('M28 84h144l8 80q1 12-11 12H31q-12 0-11-12Z', BLUE),
    drawBox(24, 78, 152, 14, 6, NAVY),
    drawLine('M72 160V68q0-22 28-22t28 22v92', DARK, 8),
    [32, 138].map((x) => drawBox(x, 116, 30, 36, 5, NAVY)),
    drawBox(19, 158, 162, 18, 8, DARK),
    drawLogo(100, 125, 1.2),
  ],
  jacket: [
    drawShape('M62 44Q42 48 37 70L19 152l23 5 20-66Zm76 0q20 4 25 26l18 82-23 5-20-66Z', NAVY),
    drawShape('M82 36 58 45l2 125q0 6 6 6h68q6 0 6-6l2-125-24-9Z', BLUE),
    drawShape('M82 22h36l4 18-22 14-22-14Z', DARK),
    drawLine('M100 54v120', STEEL, 3),
    drawLine('M79 122l-7 28m49-28 7 28M21 153l19 4m139-4-19 4', DARK, 4),
    drawLogo(121, 76, 0.65),
  ],
  radio: [
    drawLine('M152 72l18-46', SLATE, 4),
    drawLine('M62 72V58q0-8 8-8h60q8 0 8 8v14', DARK, 8),
    drawBox(24, 70, 152, 102, 14, BLUE),
    [18, 168].map((x) => drawBox(x, 66, 14, 110, 7, DARK)),
    drawCircle(72, 121, 32, DARK),
    drawCircle(72, 121, 23, SLATE),
    drawCircle(72, 121, 9, DARK),
    drawBox(113, 90, 47, 28, 4, '#BAE6FD'),
    drawLine('M122 110v-5m8 5V98m8 12v-8m8 8v-11m7 11v-4', NAVY, 3),
    [124, 149].map((x) => drawCircle(x, 141, 9, STEEL)),
  ],
  drill: [
    drawLine('M150 61h36', '#94A3B8', 5),
    drawShape('M128 44h20l14 8v18l-14 8h-20Z', DARK),
    drawBox(90, 84, 16, 20, 5, AMBER),
    drawShape('M62 80h36l-10 70H52Z', DARK),
    drawBox(26, 36, 100, 50, 18, BLUE),
    drawBox(114, 39, 18, 44, 4, STEEL),
    drawLine('M40 52h14m-14 9h14m-14 9h14', NAVY, 3),
    drawBox(42, 140, 66, 18, 7, BLUE),
    drawBox(38, 153, 80, 23, 5, SLATE),
    drawLogo(85, 61, 0.85),
  ],
  thermalCamera: [
    drawBox(82, 108, 36, 68, 12, DARK),
    drawBox(52, 20, 96, 106, 18, BLUE),
    drawBox(62, 30, 76, 66, 7, '#312E81'),
    [
      ['#A21CAF', 14],
      ['#F97316', 8],
      ['#FDE047', 3],
    ].map(([color, width]) =>
      drawLine(
        'M74 86V50a8.5 8.5 0 0 1 17 0v26a8.5 8.5 0 0 0 17 0V50a8.5 8.5 0 0 1 17 0v36',
        color,
        width,
      ),
    ),
    [80, 100, 120].map((x) => drawCircle(x, 111, 6, STEEL)),
  ],
};

export async function drawRewardPicture(pictureName) {
  const image = rasterizeElements(
    [800, 800],
    [
      '<g transform="scale(4)"><ellipse cx="100" cy="177" rx="74" ry="7" fill="#E2E8F0"/>',
      PICTURES[pictureName],
      '</g>',
    ],
  );
  return new File([await image.png().toBuffer()], `${pictureName}.png`);
}
