import { onlyFor } from '@/components/navigation/only-for';
import { VehiclesScreen } from '@/features/owner/vehicles/VehiclesScreen';

export default onlyFor('owner', VehiclesScreen);
