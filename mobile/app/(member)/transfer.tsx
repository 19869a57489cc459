import { onlyFor } from '@/components/navigation/only-for';
import { TransferScreen } from '@/features/owner/cash/TransferScreen';

export default onlyFor('owner', TransferScreen);
