import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAction, type Action } from '@/hooks/action.hooks';
import { useOnline } from '@/hooks/read.hooks';
import { useColors } from '@/hooks/theme.hooks';

/** Scroll views hand their content to this as children, so its other props are passed on. */
export function PullToRefresh({
  refresh,
  ...props
}: Partial<RefreshControlProps> & { refresh: Action }) {
  const { action } = useColors();
  const online = useOnline();
  const { run, busy } = useAction(refresh);
  return (
    <RefreshControl
      {...props}
      refreshing={busy && online}
      onRefresh={run}
      tintColor={action}
      colors={[action]}
    />
  );
}
