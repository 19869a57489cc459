import { onlyFor } from '@/components/navigation/only-for';
import { EditVehicleScreen } from '@/features/owner/vehicles/VehicleEditorScreens';

export default onlyFor('owner', EditVehicleScreen);
