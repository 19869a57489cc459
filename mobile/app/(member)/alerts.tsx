export { AlertsScreen as default } from '@/features/common/alerts/AlertsScreen';
