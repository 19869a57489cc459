import { onlyFor } from '@/components/navigation/only-for';
import { VehicleScreen } from '@/features/owner/vehicles/VehicleScreen';

export default onlyFor('owner', VehicleScreen);
