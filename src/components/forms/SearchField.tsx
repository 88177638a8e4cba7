import {IconButton} from '../ui/IconButton';
import {FieldIcon} from './FieldIcon';
import {TextField, type TextFieldProps} from './TextField';

export function SearchField(props: TextFieldProps) {
  const {label, value, onChange} = props;
  return (
    <TextField
      isLabelHidden
      isOnBackground
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<FieldIcon name="search-outline" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear text"
            onPress={() => onChange('')}
          />
        )
      }
      {...props}
    />
  );
}
