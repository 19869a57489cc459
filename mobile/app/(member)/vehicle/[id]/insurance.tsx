import { onlyFor } from '@/components/navigation/only-for';
import { InsuranceScreen } from '@/features/owner/vehicles/VehicleEditorScreens';

export default onlyFor('owner', InsuranceScreen);
