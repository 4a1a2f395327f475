export { DrawnMap as default } from './DrawnMap';
