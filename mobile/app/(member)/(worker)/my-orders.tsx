export { MyOrdersScreen as default } from '@/features/worker/orders/MyOrdersScreen';
