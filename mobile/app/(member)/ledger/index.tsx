import { onlyFor } from '@/components/navigation/only-for';
import { CompanyLedgerScreen } from '@/features/common/ledger/CompanyLedgerScreen';

export default onlyFor('owner', CompanyLedgerScreen);
