import { onlyFor } from '@/components/navigation/only-for';
import { ReportsScreen } from '@/features/owner/reports/ReportsScreen';

export default onlyFor('owner', ReportsScreen);
