import { onlyFor } from '@/components/navigation/only-for';
import { MeScreen } from '@/features/common/settings/MeScreen';

export default onlyFor('owner', MeScreen);
