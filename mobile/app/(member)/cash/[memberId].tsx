export { MemberCashScreen as default } from '@/features/common/cash/MemberCashScreen';
