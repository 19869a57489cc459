export { EarningsScreen as default } from '@/features/common/cash/EarningsScreen';
