import { MoneyTab } from '@/features/common/money/MoneyTab';
import { CashDeskScreen } from './CashDeskScreen';

export const MoneyScreen = () => <MoneyTab cash={<CashDeskScreen />} />;
