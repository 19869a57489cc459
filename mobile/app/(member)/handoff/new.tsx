export { NewHandoffScreen as default } from '@/features/common/cash/NewHandoffScreen';
