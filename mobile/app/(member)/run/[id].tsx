import { onlyFor } from '@/components/navigation/only-for';
import { RunScreen } from '@/features/owner/runs/RunScreen';

export default onlyFor('owner', RunScreen);
