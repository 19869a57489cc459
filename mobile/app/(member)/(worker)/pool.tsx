export { PoolScreen as default } from '@/features/worker/pool/PoolScreen';
