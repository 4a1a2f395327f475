export { DiagnosticsScreen as default } from '@/features/settings/screen/DiagnosticsScreen';
