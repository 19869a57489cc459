import { onlyFor } from '@/components/navigation/only-for';
import { LeaveScreen } from '@/features/common/settings/DepartureScreens';

export default onlyFor('worker', LeaveScreen);
