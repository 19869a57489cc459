import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import '@/locales/i18n';
import { queryClient } from '@/services/query-client';

const routes = require.context('./app');

export function Root() {
  return (
    <QueryClientProvider client={queryClient}>
      <ExpoRoot context={routes} />
    </QueryClientProvider>
  );
}
