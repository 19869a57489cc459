export { CustomerScreen as default } from '@/features/common/debts/CustomerScreen';
