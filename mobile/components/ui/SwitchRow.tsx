import { useAction } from '@/hooks/action.hooks';
import { Row, type RowProps } from './Row';
import { Toggle } from './Toggle';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'picture' | 'tone'> {
  on: boolean;
  onChange: (on: boolean) => unknown;
}

export function SwitchRow({ on, onChange, ...row }: SwitchRowProps) {
  const { run } = useAction(() => onChange(!on));
  return <Row {...row} control={<Toggle label={row.title} on={on} onFlip={run} />} />;
}
