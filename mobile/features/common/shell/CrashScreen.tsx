import { onlineManager, useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, FILL } from '@/components/ui';
import { PALETTES } from '@/constants/theme';
import { SchemeContext, useChosenScheme } from '@/hooks/theme.hooks';
import { device } from '@/services/device';

/** Stands in for the root layout, so it can count on nothing that the layout provides. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const scheme = useChosenScheme();
  useEffect(() => {
    device().crashes.report(error);
  }, [error]);

  function carryOn() {
    // A saved read may be the cause. Offline they stay, as they are all that there is to work with.
    if (onlineManager.isOnline()) queryClient.clear();
    return retry();
  }

  return (
    <SchemeContext value={scheme}>
      <View role="alert" style={[FILL, { backgroundColor: PALETTES[scheme].page }]}>
        <EmptyState
          icon="life-buoy"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.restart'), icon: 'refresh-cw', onPress: carryOn }}
        />
      </View>
    </SchemeContext>
  );
}
