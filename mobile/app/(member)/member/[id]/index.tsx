import { laterScreen } from '@/features/later/later';

export default laterScreen('MemberScreen');
