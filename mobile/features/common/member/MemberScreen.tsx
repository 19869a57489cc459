import type { Member } from '@tallyrun/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ContactButtons } from '@/components/ContactButtons';
import {
  Avatar,
  DetailHeader,
  Loaded,
  PendingPill,
  Pill,
  ProfileCard,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  SectionTitle,
} from '@/components/ui';
import { useWorkplace } from '@/hooks/account.hooks';
import { useNow } from '@/hooks/clock.hooks';
import { useMember } from '@/hooks/members.hooks';
import { DocumentList } from './DocumentList';
import { HoldingRows, HoldingTiles } from './Holdings';
import { ReliabilityCard } from './ReliabilityCard';
import { RemoveWorkerButton } from './RemoveWorkerButton';
import { OwnRights, RightSwitches } from './Rights';
import { describeStanding, standingOf } from './standing';

const STANDING_TONES = {
  onShift: 'success',
  offShift: 'neutral',
  suspended: 'danger',
  former: 'neutral',
} as const;

/** The courier card: the owner's view of any worker, and a worker's of themselves. */
export function MemberScreen() {
  const { t } = useTranslation();
  const read = useMember(useLocalSearchParams<{ id: string }>().id);
  if (read.data?.role === 'owner') return <Redirect href="/profile" />;

  const standing = read.data && standingOf(read.data);
  const pill = standing && (
    <Pill tone={STANDING_TONES[standing]} label={t(`team.sections.${standing}`)} />
  );
  return (
    <Screen
      header={
        <DetailHeader title={t('card.title')} end={read.data?.pending ? <PendingPill /> : pill} />
      }
    >
      <Loaded read={read}>
        {(worker) => (
          <ScrollBody onRefresh={read.refetch}>
            <CourierCard worker={worker} />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}

function CourierCard({ worker }: { worker: Member }) {
  const { t } = useTranslation();
  const { format, isOwner } = useWorkplace();
  const { online, detail } = describeStanding(worker, { now: useNow(), format, t });
  const inTeam = worker.status !== 'former';
  return (
    <>
      <ProfileCard
        picture={<Avatar large name={worker.name} online={online} />}
        name={worker.name}
        detail={detail}
      >
        <HoldingTiles worker={worker} />
      </ProfileCard>
      {inTeam && isOwner && <Contacts worker={worker} />}
      <HoldingRows worker={worker} />
      {inTeam && (
        <>
          <SectionTitle>{t('card.rights')}</SectionTitle>
          {isOwner ? <RightSwitches worker={worker} /> : <OwnRights worker={worker} />}
          <ReliabilityCard worker={worker} />
          <DocumentList memberId={worker.id} />
          {isOwner && <RemoveWorkerButton worker={worker} />}
        </>
      )}
    </>
  );
}

function Contacts({ worker: { name, phone, email } }: { worker: Member }) {
  const { t } = useTranslation();
  const buttons = phone !== null && <ContactButtons name={name} phone={phone} />;
  return (
    <RowGroup>
      <Row title={phone ?? t('card.noPhone')} detail={t('signIn.phone')} control={buttons} />
      {email !== null && <Row title={email} detail={t('signIn.email')} />}
    </RowGroup>
  );
}
