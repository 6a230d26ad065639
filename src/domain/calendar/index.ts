export { readCalendarFile } from './file/read';
export { dayNumberOn } from './rotation';
