export { NotFoundScreen as default } from '@/features/common/shell/NotFoundScreen';
