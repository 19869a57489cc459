import { onlyFor } from '@/components/navigation/only-for';
import { NewVehicleScreen } from '@/features/owner/vehicles/VehicleEditorScreens';

export default onlyFor('owner', NewVehicleScreen);
