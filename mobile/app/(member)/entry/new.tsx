export { NewEntryScreen as default } from '@/features/common/ledger/EntryEditorScreens';
