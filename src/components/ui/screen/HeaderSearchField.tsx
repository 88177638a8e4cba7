import {ColorsProvider} from '../../../context/appearance.context';
import {colorsByScheme} from '../../../theme/colors';
import {SearchField} from '../../forms/SearchField';
import type {TextFieldProps} from '../../forms/TextField';

/** A search field for a header's `pinnedContent`, white in both color schemes. */
export function HeaderSearchField(props: TextFieldProps) {
  return (
    <ColorsProvider value={colorsByScheme.light}>
      <SearchField {...props} />
    </ColorsProvider>
  );
}
