import { renderHook } from '@testing-library/react-native';
import { useWritesAfter } from '@/hooks/writes.hooks';
import { queryClient } from '@/services/query-client';
import { useOutboxStore } from '@/stores/outbox.store';

const expense = (amount, more) => ({
  key: 'key',
  sentAt: null,
  preview: { rows: [{ amount }] },
  ...more,
});

afterEach(() => queryClient.clear());

test('a screen that was covered while a write was refused and edited shows the new version', () => {
  useOutboxStore.setState({ items: [expense(40)] });
  const { result, rerender } = renderHook((showing) => useWritesAfter(0, showing), {
    initialProps: false,
  });
  useOutboxStore.setState({ items: [expense(15)] });
  rerender(true);
  expect(result.current).toEqual([expense(15)]);
});

test('unsent work for a former company counts in no figure of the next', () => {
  queryClient.setQueryData(['getMe', {}], { value: { company: { id: 'rapid' } } });
  const items = ['swift', 'rapid'].map((companyId) => expense(10, { companyId, key: companyId }));
  useOutboxStore.setState({ items });
  expect(renderHook(() => useWritesAfter(0, true)).result.current).toEqual([items[1]]);
});
