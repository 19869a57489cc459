export { CommandScreen as default } from '@/features/owner/command/CommandScreen';
