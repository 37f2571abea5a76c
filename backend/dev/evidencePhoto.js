import escapeHtml from 'escape-html';
import sharp from 'sharp';

const ROAD = `
  <rect width="1600" height="900" fill="#AEB9C4"/>
  <path d="M0 250V170h90v-50h110v70h70V90h130v110h90v-40h100v90zM1010 250v-70h110v-80h120v90h80v-50h130v40h150v70z" fill="#98A3AF"/>
  <rect y="250" width="1600" height="650" fill="#78856F"/>
  <path d="M660 250h280l620 650H40z" fill="#4B4E55"/>
  <path d="M745 250 400 900M855 250l345 650" stroke="#F2F2F2" stroke-width="10" stroke-dasharray="62 56"/>`;

const drawCar = (plate) => `
  <ellipse cy="262" rx="310" ry="26" fill="#000" opacity=".25"/>
  <rect x="-240" y="180" width="95" height="80" rx="18" fill="#141414"/>
  <rect x="145" y="180" width="95" height="80" rx="18" fill="#141414"/>
  <path d="M-135-200h270q35 0 50 35l65 145q20 30 20 70v130q0 35-35 35h-470q-35 0-35-35V50q0-40 20-70l65-145q15-35 50-35z" fill="#F1F2F4"/>
  <path d="M-135-165h270l45 110h-360z" fill="#232D38"/>
  <rect x="-250" y="-5" width="95" height="42" rx="15" fill="#D92D20"/>
  <rect x="155" y="-5" width="95" height="42" rx="15" fill="#D92D20"/>
  <rect x="-125" y="65" width="250" height="72" rx="9" fill="#FFF" stroke="#111" stroke-width="5"/>
  <text y="116" font-size="42" font-weight="bold" text-anchor="middle">${escapeHtml(plate)}</text>`;

const drawSpeedSign = (speedLimitKmh) => `
  <rect x="1343" y="330" width="14" height="290" fill="#D4D7DC"/>
  <circle cx="1350" cy="310" r="70" fill="#FFF" stroke="#D92D20" stroke-width="20"/>
  <text x="1350" y="333" font-size="64" font-weight="bold" text-anchor="middle">${speedLimitKmh}</text>`;

/** Draws a JPEG of a car from behind. The car is further away in each later photo. */
export function drawEvidencePhoto({ plate, speedLimitKmh }, index) {
  const scale = 1 / (1 + index / 2);
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1600" height="900" font-family="sans-serif">
      ${ROAD}
      ${speedLimitKmh ? drawSpeedSign(speedLimitKmh) : ''}
      <g transform="translate(800 ${250 + 290 * scale}) scale(${scale})">${drawCar(plate ?? '')}</g>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
