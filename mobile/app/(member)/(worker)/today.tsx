export { TodayScreen as default } from '@/features/worker/today/TodayScreen';
