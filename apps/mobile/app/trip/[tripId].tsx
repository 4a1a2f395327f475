export { JourneyScreen as default } from '@/features/journey/screen/JourneyScreen';
