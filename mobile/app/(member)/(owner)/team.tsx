export { TeamScreen as default } from '@/features/owner/team/TeamScreen';
