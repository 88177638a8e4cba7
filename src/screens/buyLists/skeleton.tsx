import {Placeholder} from '../../components/ui/feedback/Placeholder';
import {PlaceholderRows} from '../../components/ui/feedback/PlaceholderRows';
import {size} from '../../theme/layout';
import {THUMBNAIL_SIZE} from './components/ListThumbnail';

export function BuyListsSkeleton() {
  return (
    <>
      <Placeholder width="100%" height={size.touchTarget} />
      <PlaceholderRows rowCount={4} imageSize={THUMBNAIL_SIZE} />
    </>
  );
}
