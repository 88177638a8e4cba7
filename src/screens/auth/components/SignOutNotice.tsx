import {Notice} from '../../../components/ui/feedback/Notice';
import type {SignOutReason} from '../../../services/auth/sessionStore';
import {IDENTITY_PROVIDERS} from '../identityProviders';

/** Says why the user is signed out. */
export function SignOutNotice({reason}: {reason: SignOutReason}) {
  if (reason.type === 'accountDeleted') {
    return (
      <Notice
        tone="accent"
        icon="trash-outline"
        text="Your account was deleted, and its data was removed from this phone."
      />
    );
  }
  const providerName = reason.identityProvider
    ? IDENTITY_PROVIDERS[reason.identityProvider].name
    : 'the same account';
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      text={`Your sign-in expired. Continue with ${providerName}, as you did before, to get back to your lists.`}
    />
  );
}
