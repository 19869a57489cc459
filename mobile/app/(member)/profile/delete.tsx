import { onlyFor } from '@/components/navigation/only-for';
import { laterScreen } from '@/features/later/later';

export default onlyFor('worker', laterScreen('DeleteAccountScreen'));
