import { APP_NAME } from '../../src/constants/branding';
import { LOGO_SHAPES, LOGO_VIEW_BOX_SIZE, type LogoShape } from '../../src/constants/logoArtwork';
import { COLORS } from '../../src/constants/tokens';

const CENTER = LOGO_VIEW_BOX_SIZE / 2;
const SKY_GLOW_COLOR = '#27316B';
const MASK_COLORS = { solid: 'white', cutout: 'black', hidden: 'none' };
const DISTANT_STARS = [
  { x: 62, y: 84, radius: 2.6 },
  { x: 240, y: 44, radius: 2 },
  { x: 432, y: 72, radius: 3 },
  { x: 466, y: 190, radius: 2 },
  { x: 452, y: 428, radius: 2.4 },
  { x: 54, y: 410, radius: 2 },
];

function renderShape({ path, strokeWidth }: LogoShape, color: string): string {
  const paint = strokeWidth
    ? `fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round"`
    : `fill="${color}"`;
  return `<path d="${path}" ${paint}/>`;
}

function renderScaledGroup(elements: string[], scale: number, centerY: number): string {
  const transform = `translate(${CENTER} ${centerY}) scale(${scale}) translate(-${CENTER} -${CENTER})`;
  return `<g transform="${transform}">${elements.join('')}</g>`;
}

export function renderLogo(scale: number, centerY: number = CENTER): string {
  const shapes = Object.values(LOGO_SHAPES).map((shape) => renderShape(shape, shape.color));
  return renderScaledGroup(shapes, scale, centerY);
}

/** Android reads only the alpha channel of themed and notification icons. */
export function renderSilhouette(scale: number): string {
  const shapes = Object.values(LOGO_SHAPES).map((shape) =>
    renderShape(shape, MASK_COLORS[shape.monochrome]),
  );
  return `
    <mask id="silhouette">${renderScaledGroup(shapes, scale, CENTER)}</mask>
    <rect width="100%" height="100%" fill="white" mask="url(#silhouette)"/>`;
}

export function renderSky(cornerRadius: number): string {
  const stars = DISTANT_STARS.map(
    ({ x, y, radius }) => `<circle cx="${x}" cy="${y}" r="${radius}"/>`,
  );
  return `
    <radialGradient id="sky" cx="0.52" cy="0.5" r="0.78">
      <stop offset="0" stop-color="${SKY_GLOW_COLOR}"/>
      <stop offset="0.6" stop-color="${COLORS.dusk}"/>
      <stop offset="1" stop-color="${COLORS.night}"/>
    </radialGradient>
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#sky)"/>
    <g fill="${COLORS.ink}" opacity="0.5">${stars.join('')}</g>`;
}

export function renderWordmark(baselineY: number): string {
  return `
    <text x="${CENTER}" y="${baselineY}" text-anchor="middle" font-family="Nunito" font-size="50"
      fill="${COLORS.ink}">${APP_NAME}</text>`;
}
