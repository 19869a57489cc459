import { onlyFor } from '@/components/navigation/only-for';
import { RefusalScreen } from '@/features/worker/proof/ReasonScreen';

export default onlyFor('worker', RefusalScreen);
