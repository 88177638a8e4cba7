import {Notice} from '../../../components/ui/feedback/Notice';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {useSession} from '../../../context/session.context';
import {hasErrorCode} from '../../../services/api/apiError';
import {getErrorMessage} from '../../../services/api/errorMessage';
import {useAppSelector} from '../../../store/hooks';
import {selectLookupError} from '../../../store/scans/scans.selectors';

export function PendingLookupsHeader({lookupCount}: {lookupCount: number}) {
  const {syncNow} = useSession();
  const error = useAppSelector(selectLookupError);

  if (lookupCount === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={`Pending lookups · ${lookupCount}`} />
      {error !== null && !hasErrorCode(error, 'offline') && (
        <Notice
          tone="warning"
          text={getErrorMessage(error)}
          action={{label: 'Retry', onPress: syncNow}}
        />
      )}
    </>
  );
}
