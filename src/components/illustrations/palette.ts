/** Illustration colours. They are identical in the light and dark themes. */
export const WHITE = '#FFFDF7';
export const CREAM = { base: '#FFF6E0', shade: '#DCCBA8' };
export const GOLD = { highlight: '#FFF1C4', base: '#F6C453', shade: '#E9AC39', dark: '#D99A2B' };
export const ORANGE = { light: '#F0905A', base: '#F0902F', shade: '#D08A2E' };
export const RED = {
  highlight: '#FFB29E',
  light: '#E8613F',
  base: '#D9492C',
  shade: '#C23B22',
  dark: '#A92F18',
};
export const PINK = { highlight: '#FCD3E2', light: '#F08DB2', base: '#E25C8E', shade: '#C73E73' };
export const INDIGO = { highlight: '#BBC2F0', light: '#8690E2', base: '#6672D2', shade: '#5561C4' };
export const TEAL = { highlight: '#A5E0CB', light: '#4DAE8E', base: '#2E8A6E', shade: '#1F6B55' };
export const GREEN = { highlight: '#C4DB82', light: '#8FB23E', base: '#6F8F2A', shade: '#4F7A28' };
export const BROWN = { light: '#EDB565', base: '#B47B3C', shade: '#96602B', dark: '#4A2F0B' };
export const BLUE = { light: '#9ED3EE', base: '#4FA3D9' };
