import { COLOURS, type Colour } from './colours';
import { DRAWINGS, type Drawing } from './drawings';

const INK = '#23262E';
const FIXED_PAINTS = {
  white: '#FFFFFF',
  dark: '#30333B',
  steel: '#C3C9D4',
  glass: '#CDE8FA',
  gold: '#F6C445',
  cocoa: '#6B4226',
  none: 'none',
};

export function drawPicture(drawing: Drawing, colour: Colour): string {
  const paints = { ...FIXED_PAINTS, main: COLOURS[colour].fill, shade: COLOURS[colour].shade };
  const rules = Object.entries(paints).map(
    ([name, value]) =>
      `.${name}{fill:${value}}.band-${name}{fill:none;stroke:${value};stroke-width:3}`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="320" viewBox="-6 -6 112 112">
<style>${rules.join('')}.edge{fill:none;stroke-width:6}</style>
<rect x="-6" y="-6" width="112" height="112" fill="#EEF1F6"/>
<g stroke="${INK}" stroke-width="1.6" stroke-linejoin="round" stroke-linecap="round">${DRAWINGS[drawing].join('')}</g>
</svg>`;
}
