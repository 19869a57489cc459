import { STANDING_ALERTS, type Alert } from '@tallyrun/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenLink } from '@/components/navigation/open-link';
import { Button, IconBadge, IconButton, Row } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/account.hooks';
import { useAlertActions } from '@/hooks/alerts.hooks';
import { themedStyles } from '@/hooks/theme.hooks';
import { toast } from '@/stores/feedback.store';
import { ALERT_LOOKS } from './alert-looks';
import { describeAlert } from './describe-alert';

export function AlertRow({ alert, unread }: { alert: Alert; unread?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const actions = useAlertActions();
  const openLink = useOpenLink();
  const { title, detail } = describeAlert(alert, useFormat(), t);
  const { icon, tone, link } = ALERT_LOOKS[alert.kind];
  const stands = STANDING_ALERTS.includes(alert.kind);

  async function grant() {
    await actions.grantRights(alert);
    toast(t('alerts.granted', { name: alert.memberName }));
  }

  return (
    <View>
      <Row
        picture={
          <View>
            <IconBadge icon={icon} tone={tone} />
            {unread && <View role="img" aria-label={t('alerts.unread')} style={styles.dot} />}
          </View>
        }
        title={title}
        detail={detail}
        onPress={() => openLink(link(alert))}
        chevron={stands}
        control={
          !stands && (
            <View style={styles.dismiss}>
              <IconButton
                bare
                icon="x"
                color="muted"
                label={t('alerts.dismiss', { title })}
                onPress={() => actions.dismiss(alert, title)}
              />
            </View>
          )
        }
      />
      {alert.kind === 'member_joined' && (
        <Button
          compact
          icon="check"
          label={t('alerts.grant')}
          onPress={grant}
          style={styles.grant}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dot: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.alarm,
  },
  // Lines the cross up with the chevrons of other rows.
  dismiss: { marginLeft: -SPACE.tight, marginRight: -14 },
  grant: { marginBottom: SPACE.gap },
}));
