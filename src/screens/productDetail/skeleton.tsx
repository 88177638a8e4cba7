import {Placeholder} from '../../components/Placeholder';
import {PlaceholderRows} from '../../components/PlaceholderRows';
import {ScreenScrollView} from '../../components/ScreenContent';

export function ProductDetailSkeleton() {
  return (
    <ScreenScrollView>
      <PlaceholderRows rowCount={1} imageSize={60} />
      <Placeholder height={84} />
      <Placeholder height={224} />
      <Placeholder height={60} />
    </ScreenScrollView>
  );
}
