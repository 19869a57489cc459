import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, READABLE, SPACE } from '@/constants/theme';
import { useOnline, type LoadableList } from '@/hooks/read.hooks';
import { themedStyles, useColors } from '@/hooks/theme.hooks';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Loaded } from './Loaded';
import { PullToRefresh } from './PullToRefresh';
import { RecyclingList } from './RecyclingList';
import { SectionTitle } from './SectionTitle';

// Drawn two at a time, as by default, a first screenful costs a layout for each pair.
const SCREENFUL = { cards: { initialDrawBatchSize: 6 }, rows: { initialDrawBatchSize: 10 } };
const DRAWN_AHEAD = 250;

interface PagedListProps<Data extends { items: readonly { id: string }[] }> {
  list: LoadableList<Data>;
  /** Cells are recycled, so an item must keep no state of its own. */
  renderItem: (item: Data['items'][number]) => ReactNode;
  /** `rows` joins the items of each section into one card. */
  as: 'cards' | 'rows';
  /** The heading above an item. Neighbours with the same one share it. */
  sectionOf?: (item: Data['items'][number]) => string;
  /** What scrolls above the items, such as tiles. */
  above?: (data: Data) => ReactNode;
  empty: EmptyStateProps;
}

/** A virtualised list in all its states, with pull to refresh, that loads on as it nears its end. */
export function PagedList<Data extends { items: readonly { id: string }[] }>({
  list,
  renderItem,
  as,
  sectionOf,
  above,
  empty,
}: PagedListProps<Data>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const online = useOnline();
  const { bottom } = useSafeAreaInsets();

  // Only for cells that are drawn: wording the headings of thousands of items is slow.
  function renderCell(items: Data['items'], item: Data['items'][number], index: number) {
    const [before, section, after] = [items[index - 1], item, items[index + 1]].map(
      (neighbour) => neighbour && (sectionOf?.(neighbour) ?? ''),
    );
    const [opens, closes] = [section !== before, section !== after];
    return (
      <View style={[styles.cell, (as === 'cards' || closes) && styles.spaced]}>
        {opens && section ? <SectionTitle>{section}</SectionTitle> : null}
        {as === 'cards' ? (
          renderItem(item)
        ) : (
          <View
            style={[
              styles.row,
              opens ? styles.firstRow : styles.laterRow,
              closes && styles.lastRow,
            ]}
          >
            <View style={!opens && styles.divided}>{renderItem(item)}</View>
          </View>
        )}
      </View>
    );
  }

  return (
    <Loaded read={list}>
      {(data) => (
        <RecyclingList
          data={data.items}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => renderCell(data.items, item, index)}
          ListHeaderComponent={
            above && <View style={[styles.cell, styles.spaced]}>{above(data)}</View>
          }
          ListEmptyComponent={<EmptyState {...empty} />}
          ListFooterComponent={
            list.loadMore && online ? (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.action} />
            ) : null
          }
          overrideProps={SCREENFUL[as]}
          drawDistance={DRAWN_AHEAD}
          onEndReached={list.loadMore}
          onEndReachedThreshold={1.5}
          // New items arrive at the top, and must come into view there.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={<PullToRefresh refresh={list.refetch} />}
          // So that a keyboard can scroll a list that holds no control.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingTop: SPACE.card, paddingBottom: SPACE.tight + bottom }}
        />
      )}
    </Loaded>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { ...READABLE, gap: SPACE.gap, paddingHorizontal: SPACE.gutter },
  spaced: { paddingBottom: SPACE.gap },
  row: {
    paddingHorizontal: SPACE.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: {
    paddingTop: 4,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  // The list places a cell to within a pixel, and the overlap hides that seam.
  laterRow: { marginTop: -1, paddingTop: 1 },
  lastRow: {
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
