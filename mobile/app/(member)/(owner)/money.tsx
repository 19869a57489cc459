import { laterTab } from '@/features/later/later';

export default laterTab('MoneyScreen');
