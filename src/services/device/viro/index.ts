export { checkArSupport } from './checkArSupport';
export { ViroArView } from './ViroArView';
