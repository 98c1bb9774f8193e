// Draws the icons and the splash from the mark: `node mobile/assets/draw.js`.
const path = require('node:path');
const sharp = require('sharp');
const { MARK_PATH } = require('./mark');

const PICTURES = {
  'icon.png': { size: 1024, share: 0.62, ink: '#FFFFFF', ground: true },
  'favicon.png': { size: 96, share: 0.74, ink: '#FFFFFF', ground: true },
  // Android may crop an adaptive icon to a circle of 61% of its width.
  'adaptive-icon.png': { size: 1024, share: 0.46, ink: '#FFFFFF' },
  'splash.png': { size: 512, share: 0.7, ink: '#6B21A8' },
  'splash-dark.png': { size: 512, share: 0.7, ink: '#C99FEC' },
};

function draw([name, { size, share, ink, ground }]) {
  const side = 24 / share;
  const corner = 12 - side / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${corner} ${corner} ${side} ${side}">
    <linearGradient id="purple" x2="0" y2="1"><stop stop-color="#8236C4"/><stop offset="1" stop-color="#5B1A92"/></linearGradient>
    ${ground ? `<rect x="${corner}" y="${corner}" width="${side}" height="${side}" fill="url(#purple)"/>` : ''}
    <path d="${MARK_PATH}" fill="${ink}" fill-rule="evenodd"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(path.join(__dirname, name));
}

Object.entries(PICTURES).forEach(draw);
