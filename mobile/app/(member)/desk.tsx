import { onlyFor } from '@/components/navigation/only-for';
import { DeskScreen } from '@/features/owner/cash/DeskScreen';

export default onlyFor('owner', DeskScreen);
