// Coordinates are those of Android's adaptive icon: 108 units, of which a launcher shows the middle 72.
const ACCENT_COLOR = '#675EFF';
const GROOVE_RADII = [14.5, 18, 21.5, 25];

const RECORD = `
  <circle r="28" fill="#000"/>
  <g fill="none" stroke-linecap="round">
    ${GROOVE_RADII.map(radius => `<circle r="${radius}" stroke="#3a3a3a" stroke-width="0.5"/>`).join('')}
    <path d="M0 -21.5A21.5 21.5 0 1 1 -21.5 0" stroke="#fff" stroke-width="2"/>
  </g>
  <circle r="10" fill="#FFC043"/>
  <circle r="1.8" fill="#000"/>`;

const createSvg = (size: number, shapes: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">${shapes}</svg>\n`;

const createTileSvg = (cornerRadius: number): string =>
  createSvg(
    72,
    `<rect x="-36" y="-36" width="72" height="72" rx="${cornerRadius}" fill="${ACCENT_COLOR}"/>${RECORD}`,
  );

export const SQUARE_ICON = createTileSvg(0);
export const ROUNDED_ICON = createTileSvg(16);
export const ADAPTIVE_FOREGROUND = createSvg(108, RECORD);
/** Android tints this layer, so only its alpha channel matters. */
export const ADAPTIVE_MONOCHROME = createSvg(
  108,
  `<g fill="none" stroke="#000"><circle r="18" stroke-width="14"/><circle r="5.5" stroke-width="7"/></g>`,
);
