import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/ui/Button';
import {type Feature, FeatureList} from '../../components/ui/FeatureList';
import {Notice} from '../../components/ui/feedback/Notice';
import {BrandScreen} from '../../components/ui/screen/BrandScreen';
import {TextButton} from '../../components/ui/TextButton';
import {useConfig} from '../../context/config.context';
import {usePlatform} from '../../context/platform.context';
import {useIsLargeText} from '../../hooks/useFontScale';
import {useOpenLink} from '../../hooks/useOpenLink';
import type {ApiClient} from '../../services/api/apiClient';
import {hasErrorCode} from '../../services/api/apiError';
import {getErrorMessage} from '../../services/api/errorMessage';
import {requestSessionTokens} from '../../services/auth/auth.service';
import type {SignOutReason} from '../../services/auth/sessionStore';
import type {IdentityProvider, SessionTokens} from '../../types/api';
import {SignOutNotice} from './components/SignOutNotice';
import {IDENTITY_PROVIDERS, useIdentityProviders} from './identityProviders';

const TAGLINE = "For Amazon sellers.\nKnow what it's worth before you buy it.";

const FEATURES: Feature[] = [
  {
    icon: 'barcode-outline',
    tone: 'accent',
    title: 'Scan any barcode',
    subtitle: 'Buy, Check or Skip at a glance',
  },
  {
    icon: 'trending-up',
    tone: 'success',
    title: 'See your real profit',
    subtitle: 'After fees, shipping and prep',
  },
  {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: 'Keep going without signal',
    subtitle: 'Scans and lists sync later',
  },
];

interface SignInScreenProps {
  authClient: ApiClient;
  signOutReason: SignOutReason | null;
  onTokens: (tokens: SessionTokens) => Promise<void>;
}

export function SignInScreen({
  authClient,
  signOutReason,
  onTokens,
}: SignInScreenProps) {
  const {authBrowser} = usePlatform();
  const {privacyPolicyUrl} = useConfig();
  const openLink = useOpenLink();
  const isLargeText = useIsLargeText();
  const providers = useIdentityProviders(authClient);
  const [activeProvider, setActiveProvider] = useState<IdentityProvider>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function signIn(provider: IdentityProvider): Promise<void> {
    setActiveProvider(provider);
    setErrorMessage(undefined);
    try {
      const tokens = await requestSessionTokens(
        authClient,
        authBrowser,
        provider,
      );
      if (tokens) {
        await onTokens(tokens);
      }
    } catch (error) {
      setErrorMessage(
        hasErrorCode(error, 'offline')
          ? getErrorMessage(error)
          : "Couldn't sign you in. Try again.",
      );
    } finally {
      setActiveProvider(undefined);
    }
  }

  function renderIntroduction() {
    if (errorMessage !== undefined) {
      return <Notice tone="danger" text={errorMessage} />;
    }
    if (signOutReason) {
      return <SignOutNotice reason={signOutReason} />;
    }
    // With large text, the features would push the buttons off the screen.
    return isLargeText ? null : <FeatureList features={FEATURES} />;
  }

  return (
    <BrandScreen tagline={TAGLINE}>
      {renderIntroduction()}
      {providers.map(provider => {
        const {name, icon} = IDENTITY_PROVIDERS[provider];
        const isActive = provider === activeProvider;
        return (
          <Button
            key={provider}
            label={isActive ? `Waiting for ${name}…` : `Continue with ${name}`}
            icon={icon}
            variant="contrast"
            isLoading={isActive}
            isDisabled={activeProvider !== undefined}
            onPress={() => signIn(provider)}
          />
        );
      })}
      <View style={styles.privacyLink}>
        <TextButton
          label="Privacy policy"
          onPress={() => openLink(privacyPolicyUrl)}
        />
      </View>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  privacyLink: {alignItems: 'center'},
});
