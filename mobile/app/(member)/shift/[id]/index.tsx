export { ShiftScreen as default } from '@/features/common/shifts/ShiftScreen';
