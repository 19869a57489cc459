import { useTranslation } from 'react-i18next';
import { HeroCard, Icon, Inline, Text } from '@/components/ui';
import { useFormat } from '@/hooks/account.hooks';

/** `link` says what a tap on the card opens. */
export function DeskHero({ balance, link }: { balance: number; link?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <HeroCard label={t('cash.inDesk')} figure={format.money(balance)}>
      {balance < 0 && (
        <Text variant="small" color="onDeep">
          {t('cash.belowZero')}
        </Text>
      )}
      {link !== undefined && (
        <Inline gap={2}>
          <Text variant="tag" color="onDeep">
            {link}
          </Text>
          <Icon name="chevron-right" size={14} color="onDeep" />
        </Inline>
      )}
    </HeroCard>
  );
}
