import { onlyFor } from '@/components/navigation/only-for';
import { DifferencesScreen } from '@/features/owner/cash/DifferencesScreen';

export default onlyFor('owner', DifferencesScreen);
