import { onlyFor } from '@/components/navigation/only-for';
import { EditCustomerScreen } from '@/features/owner/debts/CustomerEditorScreens';

export default onlyFor('owner', EditCustomerScreen);
