export { AlertsScreen } from '../common/alerts/AlertsScreen';
export { EarningsScreen } from '../common/cash/EarningsScreen';
export { HandoffScreen } from '../common/cash/HandoffScreen';
export { HandoffsScreen } from '../common/cash/HandoffsScreen';
export { MemberCashScreen } from '../common/cash/MemberCashScreen';
export { NewHandoffScreen } from '../common/cash/NewHandoffScreen';
export { CustomerScreen } from '../common/debts/CustomerScreen';
export { PaymentScreen } from '../common/debts/PaymentScreen';
export { EditEntryScreen, NewEntryScreen } from '../common/ledger/EntryEditorScreens';
export { EntryScreen } from '../common/ledger/EntryScreen';
export { MemberLedgerScreen } from '../common/ledger/MemberLedgerScreen';
export { DocumentScreen } from '../common/member/DocumentScreen';
export { MemberScreen } from '../common/member/MemberScreen';
export { MoneyEventScreen } from '../common/money/MoneyEventScreen';
export { OnboardingScreen } from '../common/onboarding/OnboardingScreen';
export { OrderScreen } from '../common/orders/OrderScreen';
export { OutboxScreen } from '../common/outbox/OutboxScreen';
export { ContactScreen } from '../common/settings/ContactScreen';
export { DeleteAccountScreen, LeaveScreen } from '../common/settings/DepartureScreens';
export { MeScreen } from '../common/settings/MeScreen';
export { ShiftEndScreen } from '../common/shifts/ShiftEndScreen';
export { ShiftScreen } from '../common/shifts/ShiftScreen';
export { ShiftsScreen } from '../common/shifts/ShiftsScreen';
export { DeskScreen } from '../owner/cash/DeskScreen';
export { DifferencesScreen } from '../owner/cash/DifferencesScreen';
export { MoneyScreen } from '../owner/cash/MoneyScreen';
export { TransferScreen } from '../owner/cash/TransferScreen';
export { CloseCompanyScreen } from '../owner/company/CloseCompanyScreen';
export { CompanyScreen } from '../owner/company/CompanyScreen';
export { MoreScreen } from '../owner/company/MoreScreen';
export { CorrectionScreen } from '../owner/corrections/CorrectionScreen';
export { AdjustmentScreen } from '../owner/debts/AdjustmentScreen';
export { EditCustomerScreen, NewCustomerScreen } from '../owner/debts/CustomerEditorScreens';
export { CompanyLedgerScreen } from '../owner/ledger/CompanyLedgerScreen';
export { CountedOrdersScreen } from '../owner/orders/CountedOrdersScreen';
export { EditOrderScreen } from '../owner/orders/EditOrderScreen';
export { FixAddressScreen } from '../owner/orders/FixAddressScreen';
export { NewOrderScreen } from '../owner/orders/NewOrderScreen';
export { OrdersScreen } from '../owner/orders/OrdersScreen';
export { ReportsScreen } from '../owner/reports/ReportsScreen';
export { RunScreen } from '../owner/runs/RunScreen';
export { InviteScreen } from '../owner/team/InviteScreen';
export { LimitsScreen } from '../owner/team/LimitsScreen';
export { TeamScreen } from '../owner/team/TeamScreen';
export {
  EditVehicleScreen,
  InsuranceScreen,
  NewVehicleScreen,
  ServiceScreen,
} from '../owner/vehicles/VehicleEditorScreens';
export { VehicleScreen } from '../owner/vehicles/VehicleScreen';
export { VehiclesScreen } from '../owner/vehicles/VehiclesScreen';
export { MyMoneyScreen } from '../worker/cash/MyMoneyScreen';
export { MyOrdersScreen } from '../worker/orders/MyOrdersScreen';
export { PoolScreen } from '../worker/pool/PoolScreen';
export { ProofScreen } from '../worker/proof/ProofScreen';
export { RefusalScreen, ReturnScreen } from '../worker/proof/ReasonScreen';
export { ShiftStartScreen } from '../worker/shifts/ShiftStartScreen';
