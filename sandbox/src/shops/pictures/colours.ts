export const COLOURS = {
  black: { BR: 'Preto', MX: 'Negro', fill: '#3A3D45', shade: '#1F2126' },
  white: { BR: 'Branco', MX: 'Blanco', fill: '#FFFFFF', shade: '#CFD3DB' },
  grey: { BR: 'Cinza', MX: 'Gris', fill: '#A3A9B4', shade: '#7B828F' },
  blue: { BR: 'Azul', MX: 'Azul', fill: '#4A8BEA', shade: '#2C62B8' },
  red: { BR: 'Vermelho', MX: 'Rojo', fill: '#E8574D', shade: '#B5352D' },
  green: { BR: 'Verde', MX: 'Verde', fill: '#4FAE7B', shade: '#2F8056' },
  pink: { BR: 'Rosa', MX: 'Rosa', fill: '#F59BBB', shade: '#D66C94' },
  purple: { BR: 'Roxo', MX: 'Morado', fill: '#9672DB', shade: '#6C4AB0' },
  brown: { BR: 'Marrom', MX: 'Café', fill: '#AD7647', shade: '#7A4E2A' },
  yellow: { BR: 'Amarelo', MX: 'Amarillo', fill: '#F9CF4A', shade: '#D9A520' },
  orange: { BR: 'Laranja', MX: 'Naranja', fill: '#F79A45', shade: '#D2701C' },
} as const;
export type Colour = keyof typeof COLOURS;
