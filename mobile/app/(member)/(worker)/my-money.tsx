export { MyMoneyScreen as default } from '@/features/worker/cash/MyMoneyScreen';
