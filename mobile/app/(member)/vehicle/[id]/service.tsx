import { onlyFor } from '@/components/navigation/only-for';
import { ServiceScreen } from '@/features/owner/vehicles/VehicleEditorScreens';

export default onlyFor('owner', ServiceScreen);
