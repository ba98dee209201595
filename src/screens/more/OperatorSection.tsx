import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Operator } from '../../api/operator';
import { CardRow } from '../../components/CardRow';
import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { SectionHeader } from '../../components/SectionHeader';
import { useExternalApps } from '../../hooks/useExternalApps';

export function OperatorSection({ operator }: { operator: Operator }) {
  const { t } = useTranslation();
  const { dialNumber, openLink } = useExternalApps();
  const { name, phone, email, privacyPolicyUrl, legalNoticeUrl } = operator;
  const rows = [
    phone && (
      <ListItem
        leading={<IconTile icon="phone-outline" />}
        title={t('more.callOffice')}
        subtitle={phone}
        onPress={() => dialNumber(phone)}
      />
    ),
    email && (
      <ListItem
        leading={<IconTile icon="email-outline" />}
        title={t('more.mailOffice')}
        subtitle={email}
        onPress={() => openLink(`mailto:${email}`)}
      />
    ),
    privacyPolicyUrl && (
      <ListItem
        title={t('common.privacyPolicy')}
        icon="open-in-new"
        onPress={() => openLink(privacyPolicyUrl)}
      />
    ),
    legalNoticeUrl && (
      <ListItem
        title={t('more.legalNotice')}
        icon="open-in-new"
        onPress={() => openLink(legalNoticeUrl)}
      />
    ),
  ].filter(Boolean);

  if (rows.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={name} isFirst />
      {rows.map((row, index) => (
        <CardRow key={index} index={index} rowCount={rows.length}>
          {row}
        </CardRow>
      ))}
    </View>
  );
}
