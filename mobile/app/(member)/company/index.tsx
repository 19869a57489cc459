import { onlyFor } from '@/components/navigation/only-for';
import { CompanyScreen } from '@/features/owner/company/CompanyScreen';

export default onlyFor('owner', CompanyScreen);
