import { onlyFor } from '@/components/navigation/only-for';
import { AdjustmentScreen } from '@/features/owner/debts/AdjustmentScreen';

export default onlyFor('owner', AdjustmentScreen);
