export { MemberScreen as default } from '@/features/common/member/MemberScreen';
