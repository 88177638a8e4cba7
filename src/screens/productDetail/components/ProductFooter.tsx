import {Keyboard} from 'react-native';

import {Button} from '../../../components/Button';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useRootNavigation} from '../../../hooks/useRootNavigation';

export function ProductFooter({onAdd}: {onAdd: () => void}) {
  const navigation = useRootNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <>
      {isKeyboardVisible ? (
        <Button label="Done" variant="secondary" onPress={Keyboard.dismiss} />
      ) : (
        <Button
          label="Scan next"
          icon="barcode-outline"
          variant="secondary"
          onPress={() => navigation.popTo('Tabs', {screen: 'Scan'})}
        />
      )}
      <Button label="Add to buy list" icon="add" isWide onPress={onAdd} />
    </>
  );
}
