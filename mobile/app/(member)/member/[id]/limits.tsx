import { onlyFor } from '@/components/navigation/only-for';
import { LimitsScreen } from '@/features/owner/team/LimitsScreen';

export default onlyFor('owner', LimitsScreen);
