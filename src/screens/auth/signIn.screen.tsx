import {useState} from 'react';

import {Button} from '../../components/ui/Button';
import {type Feature, FeatureList} from '../../components/ui/FeatureList';
import {Notice} from '../../components/ui/feedback/Notice';
import {BrandScreen} from '../../components/ui/screen/BrandScreen';
import {usePlatform} from '../../context/platform.context';
import type {ApiClient} from '../../services/api/apiClient';
import {hasErrorCode} from '../../services/api/apiError';
import {getErrorMessage} from '../../services/api/errorMessage';
import {requestSessionTokens} from '../../services/auth/auth.service';
import type {IdentityProvider, SessionTokens} from '../../types/api';

const TAGLINE = "For Amazon sellers.\nKnow what it's worth before you buy it.";

const PROVIDERS = [
  {provider: 'apple', name: 'Apple', icon: 'logo-apple'},
  {provider: 'google', name: 'Google', icon: 'logo-google'},
] as const;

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
  hasSessionExpired: boolean;
  onTokens: (tokens: SessionTokens) => Promise<void>;
}

export function SignInScreen({
  authClient,
  hasSessionExpired,
  onTokens,
}: SignInScreenProps) {
  const {authBrowser} = usePlatform();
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

  return (
    <BrandScreen tagline={TAGLINE}>
      {errorMessage === undefined && !hasSessionExpired && (
        <FeatureList features={FEATURES} />
      )}
      {errorMessage !== undefined && (
        <Notice tone="danger" text={errorMessage} />
      )}
      {hasSessionExpired && errorMessage === undefined && (
        <Notice
          tone="warning"
          icon="time-outline"
          text="Your sign-in expired. Sign in again to continue."
        />
      )}
      {PROVIDERS.map(({provider, name, icon}) => (
        <Button
          key={provider}
          label={
            provider === activeProvider
              ? `Waiting for ${name}…`
              : `Continue with ${name}`
          }
          icon={icon}
          variant="contrast"
          isLoading={provider === activeProvider}
          isDisabled={activeProvider !== undefined}
          onPress={() => signIn(provider)}
        />
      ))}
    </BrandScreen>
  );
}
