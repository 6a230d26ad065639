export { colors } from './colors';
export { radius, shadow, spacing, target } from './shape';
export { fonts, text } from './text';
