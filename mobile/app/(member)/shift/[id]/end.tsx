export { ShiftEndScreen as default } from '@/features/common/shifts/ShiftEndScreen';
