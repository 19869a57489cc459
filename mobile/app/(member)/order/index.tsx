import { onlyFor } from '@/components/navigation/only-for';
import { CountedOrdersScreen } from '@/features/owner/orders/CountedOrdersScreen';

export default onlyFor('owner', CountedOrdersScreen);
