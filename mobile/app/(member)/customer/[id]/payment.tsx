export { PaymentScreen as default } from '@/features/common/debts/PaymentScreen';
