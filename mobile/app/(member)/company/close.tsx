import { onlyFor } from '@/components/navigation/only-for';
import { CloseCompanyScreen } from '@/features/owner/company/CloseCompanyScreen';

export default onlyFor('owner', CloseCompanyScreen);
