import { onlyFor } from '@/components/navigation/only-for';
import { InviteScreen } from '@/features/owner/team/InviteScreen';

export default onlyFor('owner', InviteScreen);
