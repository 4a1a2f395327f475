export { RadarScreen as default } from '@/features/radar/screen/RadarScreen';
