export { DeparturesScreen as default } from '@/features/departures/screen/DeparturesScreen';
