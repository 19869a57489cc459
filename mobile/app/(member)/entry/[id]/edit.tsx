export { EditEntryScreen as default } from '@/features/common/ledger/EntryEditorScreens';
