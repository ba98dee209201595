import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { CardRow } from '../../components/CardRow';
import { ResourceFallback } from '../../components/ResourceFallback';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppSelector } from '../../hooks/useStore';
import { changeRequestCollection, selectChangeRequests } from '../../store/profile/changeRequests';
import { profileResource, selectProfile } from '../../store/profile/resource';
import { spacing } from '../../theme/tokens';
import { ChangeRequestRow } from './ChangeRequestRow';
import { CustomerDetails } from './CustomerDetails';
import { UnboundProfile } from './UnboundProfile';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useContentStyle(0);
  const refreshControl = useRefreshControl(profileResource, changeRequestCollection);
  const profile = useAppSelector(selectProfile);
  const requests = useAppSelector(selectChangeRequests);
  return (
    <Screen title={t('profile.title')} exit="back">
      <FlatList
        data={requests}
        renderItem={({ item, index }) => (
          <CardRow index={index} rowCount={requests.length}>
            <ChangeRequestRow request={item} />
          </CardRow>
        )}
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <>
            {!profile && (
              <ResourceFallback resource={profileResource} errorTitle={t('profile.loadFailed')} />
            )}
            {profile && !profile.customer && <UnboundProfile />}
            {profile?.customer && (
              <>
                <CustomerDetails customer={profile.customer} requests={requests} />
                <Button
                  variant="tonal"
                  icon="pencil-outline"
                  label={t('profile.edit')}
                  onPress={() => navigation.navigate('ProfileEditor')}
                  style={styles.editButton}
                />
              </>
            )}
            {requests.length > 0 && <SectionHeader title={t('profile.requests')} />}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  editButton: { marginTop: spacing.md },
});
