import { onlyFor } from '@/components/navigation/only-for';
import { CorrectionScreen } from '@/features/owner/corrections/CorrectionScreen';

export default onlyFor('owner', CorrectionScreen);
