import { onlyFor } from '@/components/navigation/only-for';
import { NewCustomerScreen } from '@/features/owner/debts/CustomerEditorScreens';

export default onlyFor('owner', NewCustomerScreen);
