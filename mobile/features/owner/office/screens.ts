export { CloseCompanyScreen } from '../company/CloseCompanyScreen';
export { CompanyScreen } from '../company/CompanyScreen';
export { CorrectionScreen } from '../corrections/CorrectionScreen';
export { ReportsScreen } from '../reports/ReportsScreen';
export { RunImport } from '../runs/RunImport';
export {
  EditVehicleScreen,
  InsuranceScreen,
  NewVehicleScreen,
  ServiceScreen,
} from '../vehicles/VehicleEditorScreens';
export { VehicleScreen } from '../vehicles/VehicleScreen';
export { VehiclesScreen } from '../vehicles/VehiclesScreen';
