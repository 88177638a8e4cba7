import {Placeholder} from '../../components/ui/feedback/Placeholder';
import {PlaceholderRows} from '../../components/ui/feedback/PlaceholderRows';
import {ScreenScrollView} from '../../components/ui/screen/ScreenContent';

export function ProductDetailSkeleton() {
  return (
    <ScreenScrollView>
      <PlaceholderRows rowCount={1} imageSize={60} />
      <Placeholder height={84} />
      <Placeholder height={188} />
      <Placeholder height={58} />
      <Placeholder height={240} />
    </ScreenScrollView>
  );
}
