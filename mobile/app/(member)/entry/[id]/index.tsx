export { EntryScreen as default } from '@/features/common/ledger/EntryScreen';
