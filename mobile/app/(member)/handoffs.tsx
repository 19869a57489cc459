export { HandoffsScreen as default } from '@/features/common/cash/HandoffsScreen';
