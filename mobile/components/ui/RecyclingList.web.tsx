import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useRef } from 'react';
import { Freeze } from 'react-freeze';
import { View, type ViewProps } from 'react-native';
import { useIsShowing } from '@/hooks/read.hooks';

function NumberedCell({ index, ...view }: ViewProps & { index: number }) {
  const numbered = { ...view, dataSet: { cell: index } };
  return <View {...numbered} />;
}

const precedes = (a: Node, b: Node) =>
  (a.compareDocumentPosition(b) & Node.DOCUMENT_POSITION_FOLLOWING) !== 0;

function putInReadingOrder(list: HTMLElement | undefined) {
  const cells = Array.from(list?.querySelectorAll<HTMLElement>('[data-cell]') ?? []).sort(
    (a, b) => Number(a.dataset.cell) - Number(b.dataset.cell),
  );
  // A cell that is moved loses the focus, so the others are set around that one.
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixed = focused < 0 ? Math.floor(cells.length / 2) : focused;
  for (let place = fixed; place > 0; place--) {
    const [cell, next] = [cells[place - 1], cells[place]];
    if (cell && next && !precedes(cell, next)) next.before(cell);
  }
  for (let place = fixed + 1; place < cells.length; place++) {
    const [previous, cell] = [cells[place - 1], cells[place]];
    if (previous && cell && !precedes(previous, cell)) previous.after(cell);
  }
}

/** A recycled cell moves on the screen but not in the document, which Tab and screen readers follow. */
export function RecyclingList<Item>(props: FlashListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const showing = useIsShowing();
  // The first paint does not wait for cells that are out of sight.
  const drawDistance = useDeferredValue(props.drawDistance, 0);
  return (
    // A covered screen's cells measure 0 high, so the list would draw them all and load every page.
    <Freeze freeze={!showing}>
      <FlashList
        {...props}
        ref={list}
        drawDistance={drawDistance}
        CellRendererComponent={NumberedCell}
        onCommitLayoutEffect={() =>
          putInReadingOrder(list.current?.getScrollableNode() as HTMLElement | undefined)
        }
      />
    </Freeze>
  );
}
