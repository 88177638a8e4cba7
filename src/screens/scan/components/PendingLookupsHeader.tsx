import {Notice} from '../../../components/ui/feedback/Notice';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {useSession} from '../../../context/session.context';
import {useAppSelector} from '../../../store/hooks';

export function PendingLookupsHeader({lookupCount}: {lookupCount: number}) {
  const {syncNow} = useSession();
  const errorMessage = useAppSelector(state => state.scans.lookupErrorMessage);

  if (lookupCount === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={`Pending lookups · ${lookupCount}`} />
      {errorMessage !== null && (
        <Notice
          tone="warning"
          text={errorMessage}
          action={{label: 'Retry', onPress: syncNow}}
        />
      )}
    </>
  );
}
