import {type Feature, FeatureList} from '../../../../components/ui/FeatureList';
import {SectionTitle} from '../../../../components/ui/SectionTitle';

const STEPS: Feature[] = [
  {
    icon: 'document-text-outline',
    tone: 'accent',
    title: 'Send it as it came',
    subtitle: 'Each row needs a barcode or an ASIN',
  },
  {
    icon: 'options-outline',
    tone: 'warning',
    title: 'Confirm the columns',
    subtitle: 'See the first rows before you start',
  },
  {
    icon: 'trending-up',
    tone: 'success',
    title: 'See what makes money',
    subtitle: 'Buy, Check or Skip for every row',
  },
];

export function Introduction() {
  return (
    <>
      <SectionTitle title="How it works" />
      <FeatureList features={STEPS} />
    </>
  );
}
