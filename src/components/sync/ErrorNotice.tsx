import {getErrorMessage} from '../../services/api/errorMessage';
import {Notice} from '../ui/feedback/Notice';

interface ErrorNoticeProps {
  /** Nothing is shown while this is null. */
  error: Error | null;
  onRetry?: () => void;
}

export function ErrorNotice({error, onRetry}: ErrorNoticeProps) {
  if (error === null) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      text={getErrorMessage(error)}
      action={onRetry && {label: 'Retry', onPress: onRetry}}
    />
  );
}
