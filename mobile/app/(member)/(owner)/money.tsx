export { MoneyScreen as default } from '@/features/owner/cash/MoneyScreen';
