export { MemberLedgerScreen as default } from '@/features/common/ledger/MemberLedgerScreen';
