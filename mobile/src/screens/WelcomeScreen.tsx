import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import CodeForm from '../components/auth/CodeForm';
import EmailForm from '../components/auth/EmailForm';
import WelcomeHero from '../components/auth/WelcomeHero';
import Button from '../components/Button';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import { SPACING } from '../constants/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useTranslation } from '../hooks/useTranslation';
import { guestModeChosen, selectSessionStatus } from '../redux/session';

const WelcomeScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(selectSessionStatus) === 'expired';
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  const showCodeForm = (recipientEmail: string): void => {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  };

  const browseAsGuest = (): void => {
    dispatch(guestModeChosen());
    navigation.replace('Tabs', { screen: 'Search' });
  };

  const isFirstScreen = !navigation.canGoBack();
  return (
    <Screen hasHeader={!isFirstScreen}>
      <ScrollContent style={styles.content}>
        <WelcomeHero
          subtitle={t(
            isFirstScreen ? 'auth.tagline' : 'errors.unauthenticated',
          )}
        />
        {isSessionExpired && !isCodeSent && (
          <AppText isCentered>{t('auth.sessionExpired')}</AppText>
        )}
        {isCodeSent ? (
          <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
        ) : (
          <EmailForm initialEmail={email} onCodeSent={showCodeForm} />
        )}
        <View style={styles.footer}>
          {isFirstScreen && (
            <Button
              label={t('auth.browseAsGuest')}
              variant="secondary"
              onPress={browseAsGuest}
            />
          )}
          <Button
            label={t('auth.promise')}
            variant="link"
            size="small"
            onPress={() => navigation.navigate('PrivacyPromise')}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
};

export default WelcomeScreen;

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  footer: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm },
});
