import { onlyFor } from '@/components/navigation/only-for';
import { ShiftStartScreen } from '@/features/common/shifts/ShiftStartScreen';

export default onlyFor('worker', ShiftStartScreen);
