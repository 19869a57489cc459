export { OutboxScreen as default } from '@/features/common/outbox/OutboxScreen';
