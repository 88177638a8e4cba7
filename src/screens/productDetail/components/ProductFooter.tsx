import {Keyboard} from 'react-native';

import {Button} from '../../../components/ui/Button';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useRootNavigation} from '../../../hooks/useRootNavigation';

export function ProductFooter({onAdd}: {onAdd: () => void}) {
  return (
    <>
      <SecondaryButton />
      <Button label="Add to buy list" icon="add" isWide onPress={onAdd} />
    </>
  );
}

function SecondaryButton() {
  const navigation = useRootNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isFromPriceSheet = navigation
    .getState()
    .routes.some(route => route.name === 'PriceSheetDetail');

  if (isKeyboardVisible) {
    return (
      <Button label="Done" variant="secondary" onPress={Keyboard.dismiss} />
    );
  }
  if (isFromPriceSheet) {
    return (
      <Button
        label="Results"
        icon="list-outline"
        variant="secondary"
        onPress={navigation.goBack}
      />
    );
  }
  return (
    <Button
      label="Scan next"
      icon="barcode-outline"
      variant="secondary"
      onPress={() => navigation.popTo('Tabs', {screen: 'Scan'})}
    />
  );
}
