export { ListBody } from './ListBody';
export { Screen } from './Screen';
export { ScrollBody } from './ScrollBody';
