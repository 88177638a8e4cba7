import {Keyboard} from 'react-native';

import {Button} from '../../../components/ui/Button';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useRootNavigation} from '../../../hooks/useRootNavigation';

interface ProductFooterProps {
  /** Makes leaving the product the primary action. */
  isSkip: boolean;
  onAdd: () => void;
}

export function ProductFooter({isSkip, onAdd}: ProductFooterProps) {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <>
      {isKeyboardVisible ? (
        <Button label="Done" variant="secondary" onPress={Keyboard.dismiss} />
      ) : (
        <NextButton variant={isSkip ? 'primary' : 'secondary'} />
      )}
      <Button
        label="Add to buy list"
        icon="add"
        variant={isSkip ? 'secondary' : 'primary'}
        isWide
        onPress={onAdd}
      />
    </>
  );
}

/** Returns to the price sheet that the product was opened from, or else to the Scan tab. */
function NextButton({variant}: {variant: 'primary' | 'secondary'}) {
  const navigation = useRootNavigation();
  const isFromPriceSheet = navigation
    .getState()
    .routes.some(route => route.name === 'PriceSheetDetail');

  if (isFromPriceSheet) {
    return (
      <Button
        label="Results"
        icon="list-outline"
        variant={variant}
        onPress={navigation.goBack}
      />
    );
  }
  return (
    <Button
      label="Scan next"
      icon="barcode-outline"
      variant={variant}
      onPress={() => navigation.popTo('Tabs', {screen: 'Scan'})}
    />
  );
}
