import { onlyFor } from '@/components/navigation/only-for';
import { ReturnScreen } from '@/features/worker/proof/ReasonScreen';

export default onlyFor('worker', ReturnScreen);
