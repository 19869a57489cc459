export { HandoffScreen as default } from '@/features/common/cash/HandoffScreen';
