// Draws every app icon in assets/ from the daisy's geometry. Run with `npm run icons`.
const path = require('node:path');
const sharp = require('sharp');
const daisy = require('../src/theme/daisy.json');

const ASSET_DIRECTORY = path.join(__dirname, '../assets');

// `scale` is the daisy's share of the width. Android masks an adaptive icon to its middle 61%.
const ICONS = [
  { fileName: 'icon.png', size: 1024, scale: 0.7, isOpaque: true },
  { fileName: 'adaptive-icon.png', size: 1024, scale: 0.48 },
  { fileName: 'monochrome-icon.png', size: 1024, scale: 0.48, isMonochrome: true },
  { fileName: 'notification-icon.png', size: 96, scale: 0.92, isMonochrome: true },
  { fileName: 'splash-icon.png', size: 512, scale: 1 },
  { fileName: 'favicon.png', size: 96, scale: 1 },
];

function createSvg({ size, scale, isMonochrome }) {
  const { cy, rx, ry } = daisy.petal;
  const ringHalfWidth = daisy.centreStrokeWidth / 2;
  const petals = daisy.petalAngles.map(
    (angle) => `<ellipse cy="${cy}" rx="${rx}" ry="${ry}" transform="rotate(${angle})"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${daisy.viewBox}">
    <mask id="ring">
      <circle r="50" fill="white"/>
      <circle r="${daisy.centreRadius + ringHalfWidth}"/>
    </mask>
    <g transform="scale(${scale})">
      <g mask="url(#ring)" fill="${isMonochrome ? 'white' : daisy.petalColor}">${petals.join('')}</g>
      <circle r="${daisy.centreRadius - ringHalfWidth}" fill="${isMonochrome ? 'white' : daisy.centreColor}"/>
    </g>
  </svg>`;
}

async function drawIcons() {
  for (const icon of ICONS) {
    await sharp(Buffer.from(createSvg(icon)))
      .flatten(icon.isOpaque ? { background: daisy.backgroundColor } : false)
      .png({ compressionLevel: 9 })
      .toFile(path.join(ASSET_DIRECTORY, icon.fileName));
  }
}

void drawIcons();
