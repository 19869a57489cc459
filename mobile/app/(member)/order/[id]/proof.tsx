import { onlyFor } from '@/components/navigation/only-for';
import { ProofScreen } from '@/features/worker/proof/ProofScreen';

export default onlyFor('worker', ProofScreen);
