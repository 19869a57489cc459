import { onlyFor } from '@/components/navigation/only-for';
import { ShiftStartScreen } from '@/features/worker/shifts/ShiftStartScreen';

export default onlyFor('worker', ShiftStartScreen);
