export { MoneyEventScreen as default } from '@/features/common/money/MoneyEventScreen';
