import {StyleSheet} from 'react-native';

import {Placeholder} from '../../components/ui/feedback/Placeholder';
import {PlaceholderRows} from '../../components/ui/feedback/PlaceholderRows';
import {Row} from '../../components/ui/Row';

export function BuyListsSkeleton() {
  return (
    <>
      <Row style={styles.summary}>
        <Placeholder width="48%" height={96} />
        <Placeholder width="48%" height={96} />
      </Row>
      <Placeholder width={96} height={20} />
      <PlaceholderRows rowCount={3} imageSize={79} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {justifyContent: 'space-between'},
});
