import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import type { Credentials } from '../../api/auth';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CoverImage } from '../../components/CoverImage';
import { FormActions } from '../../components/FormActions';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenTitle } from '../../components/ScreenTitle';
import { StatusBarScrim } from '../../components/StatusBarScrim';
import { Text } from '../../components/Text';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useSubmission } from '../../hooks/useSubmission';
import { selectOperator } from '../../store/operator/resource';
import { selectSession } from '../../store/session/selectors';
import { signIn } from '../../store/session/thunks';
import { createThemedStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

export function SignInScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const operator = useAppSelector(selectOperator);
  const session = useAppSelector(selectSession);
  const form = useForm<Credentials>({ defaultValues: { email: session.email, password: '' } });
  const submission = useSubmission(form, credentials => dispatch(signIn(credentials)));

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <CoverImage url={null} style={styles.image} />
        <View style={[contentStyle, styles.form]}>
          <View>
            <ScreenTitle title={t('common.appName')} variant="display" />
            <Text color="textSecondary">
              {operator ? t('auth.operatorTagline', { name: operator.name }) : t('auth.tagline')}
            </Text>
          </View>
          {session.status === 'expired' && (
            <Banner
              tone="warning"
              icon="lock-clock"
              title={t('auth.expiredTitle')}
              detail={t('auth.expiredDetail')}
            />
          )}
          <EmailField form={form} name="email" nextName="password" />
          <View>
            <PasswordField
              form={form}
              rules={{ required: t('auth.missingPassword') }}
              autoComplete="current-password"
              onSubmitEditing={submission.submitForm}
            />
            <Button
              variant="text"
              size="small"
              label={t('auth.forgotPassword')}
              onPress={() =>
                navigation.navigate('ForgotPassword', { email: form.getValues('email') })
              }
              style={styles.forgotPassword}
            />
          </View>
          <FormActions submission={submission} submitLabel={t('auth.signIn')}>
            <Button
              variant="tonal"
              label={t('auth.firstTime')}
              onPress={() =>
                navigation.navigate('CreateAccount', { email: form.getValues('email') })
              }
            />
          </FormActions>
        </View>
      </ScrollView>
      <View pointerEvents="box-none" style={styles.header}>
        <StatusBarScrim />
        <ScreenHeader />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  image: { flexGrow: 1, minHeight: 220 },
  form: {
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  forgotPassword: { alignSelf: 'flex-end' },
  header: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
