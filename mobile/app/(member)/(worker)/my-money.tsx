export { MoneyScreen as default } from '@/features/common/money/MoneyScreen';
