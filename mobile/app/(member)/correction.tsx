import { onlyFor } from '@/components/navigation/only-for';
import { officeScreen } from '@/features/owner/office/office';

export default onlyFor('owner', officeScreen('CorrectionScreen'));
