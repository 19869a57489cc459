import { onlyFor } from '@/components/navigation/only-for';
import { CompanyLedgerScreen } from '@/features/owner/ledger/CompanyLedgerScreen';

export default onlyFor('owner', CompanyLedgerScreen);
