export { RootLayout as default } from '@/features/common/shell/RootLayout';
