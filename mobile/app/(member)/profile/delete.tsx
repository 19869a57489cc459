import { onlyFor } from '@/components/navigation/only-for';
import { DeleteAccountScreen } from '@/features/common/settings/DepartureScreens';

export default onlyFor('worker', DeleteAccountScreen);
