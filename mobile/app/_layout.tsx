export { CrashScreen as ErrorBoundary } from '@/features/common/shell/CrashScreen';
export { RootLayout as default } from '@/features/common/shell/RootLayout';
