import {HEADER_CHART_HEIGHT} from '../../../components/chart/HeaderBarChart';
import {Placeholder} from '../../../components/ui/feedback/Placeholder';
import {HeaderFigures} from '../../../components/ui/screen/HeaderFigures';

interface ChartHeaderPlaceholderProps {
  label: string;
  onPress?: () => void;
}

/** The loading state of a header that has a figure and a bar chart. */
export function ChartHeaderPlaceholder(figure: ChartHeaderPlaceholderProps) {
  return (
    <>
      <HeaderFigures main={{...figure, value: undefined}} />
      <Placeholder height={HEADER_CHART_HEIGHT} />
    </>
  );
}
