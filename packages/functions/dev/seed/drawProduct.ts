import type { Metal, ProductForm } from '@fineweight/core/common/metal';

export interface ProductPicture {
  metal: Metal;
  form: ProductForm;
  /** Stamped on the piece. */
  label: string;
  /** Selects the backdrop and the arrangement. */
  variant?: number;
}

interface Finish {
  symbol: string;
  highlight: string;
  base: string;
  shade: string;
  ink: string;
}

const FINISHES: Record<Metal, Finish> = {
  gold: { symbol: 'Au', highlight: '#fdeeb0', base: '#e0ae3c', shade: '#96660f', ink: '#754f06' },
  silver: { symbol: 'Ag', highlight: '#ffffff', base: '#c3cad4', shade: '#747d8b', ink: '#515a67' },
  platinum: { symbol: 'Pt', highlight: '#f2f8fc', base: '#b3c6d4', shade: '#62798b', ink: '#41586a' },
  palladium: { symbol: 'Pd', highlight: '#f6f2fa', base: '#bfb8cb', shade: '#736a85', ink: '#524964' },
};

const BACKDROPS = [
  ['#3a3f4a', '#15171c'],
  ['#24443c', '#0c1a17'],
  ['#2a3b5c', '#0e1524'],
  ['#54402f', '#1f160e'],
];

/** The x offset, y offset, rotation in degrees and scale of each piece, from back to front. */
const ARRANGEMENTS = [
  [[0, 0, -6, 1]],
  [
    [125, -45, 14, 0.8],
    [-95, 35, -9, 0.86],
  ],
  [
    [-185, -60, -18, 0.66],
    [185, -60, 16, 0.66],
    [0, 50, 2, 0.8],
  ],
];

const MAX_LINE_LENGTH = 16;

function drawInscription(label: string, { symbol, ink, highlight }: Finish): string {
  const words = label.toUpperCase().replace(/[<>&]/g, '');
  const lines = words.match(new RegExp(`\\S.{0,${MAX_LINE_LENGTH - 1}}(?=\\s|$)`, 'g'))?.slice(0, 3) ?? [];
  const text = `<text y="-18" font-size="150">${symbol}</text>${lines
    .map((line, index) => `<text y="${62 + index * 38}" font-size="26">${line}</text>`)
    .join('')}`;
  return `<g font-family="serif" font-weight="bold" text-anchor="middle">
    <g fill="${highlight}" transform="translate(2 2)">${text}</g><g fill="${ink}">${text}</g></g>`;
}

function drawBlank(form: ProductForm, { ink, shade }: Finish): string {
  if (form === 'bar' || form === 'other') {
    return `<rect x="-178" y="-262" width="380" height="570" rx="40" fill="black" opacity="0.35"/>
      <rect x="-190" y="-285" width="380" height="570" rx="36" fill="url(#rim)"/>
      <rect x="-170" y="-265" width="340" height="530" rx="22" fill="url(#face)" stroke="${shade}" stroke-width="2"/>`;
  }
  return `<circle cx="12" cy="22" r="284" fill="black" opacity="0.35"/>
    <circle r="280" fill="url(#rim)"/>
    <circle r="276" fill="none" stroke="${shade}" stroke-width="8" stroke-dasharray="3 5"/>
    <circle r="254" fill="url(#face)" stroke="${shade}" stroke-width="2"/>
    <circle r="234" fill="none" stroke="${ink}" stroke-opacity="0.55" stroke-width="7" stroke-linecap="round"
      stroke-dasharray="0.1 16"/>`;
}

/** Returns an SVG picture of a coin, round or bar on a plain backdrop. */
export function drawProduct({ metal, form, label, variant = 0 }: ProductPicture): string {
  const finish = FINISHES[metal];
  const [centerColor, edgeColor] = BACKDROPS[variant % BACKDROPS.length] ?? [];
  const piece = drawBlank(form, finish) + drawInscription(label, finish);
  const pieces = ARRANGEMENTS[variant % ARRANGEMENTS.length]?.map(
    ([x, y, degrees, scale]) => `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${piece}</g>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="800" viewBox="-500 -400 1000 800">
    <radialGradient id="backdrop" r="0.75">
      <stop stop-color="${centerColor}"/><stop offset="1" stop-color="${edgeColor}"/>
    </radialGradient>
    <linearGradient id="face" x2="1" y2="1">
      <stop stop-color="${finish.highlight}"/><stop offset="0.5" stop-color="${finish.base}"/>
      <stop offset="1" stop-color="${finish.shade}"/>
    </linearGradient>
    <linearGradient id="rim" x2="1" y2="1">
      <stop stop-color="${finish.shade}"/><stop offset="0.55" stop-color="${finish.base}"/>
      <stop offset="1" stop-color="${finish.highlight}"/>
    </linearGradient>
    <rect x="-500" y="-400" width="1000" height="800" fill="url(#backdrop)"/>${pieces?.join('')}</svg>`;
}
