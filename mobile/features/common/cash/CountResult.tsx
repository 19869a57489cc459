import { subtract } from '@tallyrun/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  HeroCard,
  Row,
  RowGroup,
  ScrollBody,
  SectionTitle,
  SumLine,
  Text,
} from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import type { OpenedHandoff } from '@/hooks/handoffs.hooks';
import { dotted } from '@/utils/format';
import { goBack } from '@/utils/go-back';
import { Difference } from './Difference';
import { ExpectedLines } from './HandoffEvidence';

/** A confirmed hand-off as it stands now, with what was first confirmed if it has been corrected. */
export function CountResult({ handoff }: { handoff: OpenedHandoff & { counted: number } }) {
  const { t } = useTranslation();
  const { format, isOwner } = useWorkplace();
  const { id, note, correction, confirmedAt } = handoff;
  const { expected, counted } = correction ?? handoff;
  const hasRows = [expected, counted, handoff.expected, handoff.counted].some(
    (amount) => amount > 0,
  );
  return (
    <>
      <ScrollBody>
        <HeroCard label={t('handoff.counted')} figure={format.money(counted)}>
          <Text variant="small" color="onDeep">
            {dotted(
              t('handoff.against', { amount: format.money(expected) }),
              confirmedAt && format.moment(confirmedAt),
            )}
          </Text>
        </HeroCard>
        <Difference difference={subtract(counted, expected)} lateCash={handoff.lateCash} />
        {correction && (
          <>
            <SectionTitle>
              {dotted(t('money.correction'), format.moment(correction.at))}
            </SectionTitle>
            <RowGroup>
              <Row icon="edit-3" tone="info" title={t('money.reason')} detail={correction.reason} />
              <SumLine label={t('handoff.firstCounted')} value={format.money(handoff.counted)} />
              {expected !== handoff.expected && (
                <SumLine
                  label={t('handoff.firstExpected')}
                  value={format.money(handoff.expected)}
                />
              )}
            </RowGroup>
          </>
        )}
        <ExpectedLines evidence={handoff.evidence} expected={handoff.expected} />
        {(hasRows || Boolean(note)) && (
          <RowGroup>
            {note ? (
              <Row icon="message-square" tone="neutral" title={t('common.note')} detail={note} />
            ) : null}
            {hasRows && (
              <Row
                icon="book-open"
                title={t('handoff.inTheBooks')}
                onPress={() => router.push(`/money-event/${id}`)}
              />
            )}
          </RowGroup>
        )}
      </ScrollBody>
      {isOwner && (
        <ActionBar
          main={{ label: t('common.done'), icon: 'check', onPress: goBack }}
          other={{
            label: t('corrections.correct'),
            onPress: () => router.push(`/correction?handoff=${id}`),
          }}
        />
      )}
    </>
  );
}
