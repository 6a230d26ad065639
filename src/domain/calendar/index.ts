export { dayNumberOn } from './rotation';
