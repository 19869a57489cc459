export { OrdersScreen as default } from '@/features/owner/orders/OrdersScreen';
