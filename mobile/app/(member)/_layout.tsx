export { MemberLayout as default } from '@/features/common/shell/MemberLayout';
