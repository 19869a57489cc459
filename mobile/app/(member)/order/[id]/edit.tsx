import { onlyFor } from '@/components/navigation/only-for';
import { EditOrderScreen } from '@/features/owner/orders/EditOrderScreen';

export default onlyFor('owner', EditOrderScreen);
