import { onlyFor } from '@/components/navigation/only-for';
import { FixAddressScreen } from '@/features/owner/orders/FixAddressScreen';

export default onlyFor('owner', FixAddressScreen);
