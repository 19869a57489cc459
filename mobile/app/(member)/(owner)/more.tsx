export { MoreScreen as default } from '@/features/owner/company/MoreScreen';
