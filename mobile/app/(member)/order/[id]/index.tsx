export { OrderScreen as default } from '@/features/common/orders/OrderScreen';
