export { DocumentScreen as default } from '@/features/common/member/DocumentScreen';
