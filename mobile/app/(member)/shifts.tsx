export { ShiftsScreen as default } from '@/features/common/shifts/ShiftsScreen';
