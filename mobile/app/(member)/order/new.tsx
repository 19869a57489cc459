import { onlyFor } from '@/components/navigation/only-for';
import { NewOrderScreen } from '@/features/owner/orders/NewOrderScreen';

export default onlyFor('owner', NewOrderScreen);
