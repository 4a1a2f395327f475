export { SvgMap as default } from './SvgMap';
