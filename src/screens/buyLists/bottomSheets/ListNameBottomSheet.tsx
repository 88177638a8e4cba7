import {FormBottomSheet} from '../../../components/confirmation/FormBottomSheet';
import {TextField} from '../../../components/forms/TextField';
import {useForm} from '../../../hooks/useForm';
import {useSavePreferences} from '../../../hooks/useSavePreferences';
import {createList, renameList} from '../../../store/edits.thunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectCurrency} from '../../../store/profile.slice';
import type {BuyList} from '../../../types/api';
import {listFormSchema} from '../../../validations/buyList.validation';

/** Creates a list, which becomes the default for the next purchase. */
export function CreateListBottomSheet({onClose}: {onClose: () => void}) {
  const dispatch = useAppDispatch();
  const savePreferences = useSavePreferences();
  const currency = useAppSelector(selectCurrency);

  async function saveList(name: string): Promise<void> {
    const listId = await dispatch(createList(name, currency));
    savePreferences({lastListId: listId});
    onClose();
  }

  return (
    <ListNameBottomSheet
      title="New list"
      submitLabel="Create"
      initialName=""
      onSave={saveList}
    />
  );
}

interface RenameListBottomSheetProps {
  list: BuyList;
  onClose: () => void;
}

export function RenameListBottomSheet({
  list,
  onClose,
}: RenameListBottomSheetProps) {
  const dispatch = useAppDispatch();

  async function saveName(name: string): Promise<void> {
    await dispatch(renameList(list.id, name));
    onClose();
  }

  return (
    <ListNameBottomSheet
      title="Rename list"
      submitLabel="Save"
      initialName={list.name}
      onSave={saveName}
    />
  );
}

interface ListNameBottomSheetProps {
  title: string;
  submitLabel: string;
  initialName: string;
  onSave: (name: string) => Promise<void>;
}

function ListNameBottomSheet({
  title,
  submitLabel,
  initialName,
  onSave,
}: ListNameBottomSheetProps) {
  const form = useForm({
    schema: listFormSchema,
    initialValues: {name: initialName},
    onSubmit: ({name}) => onSave(name),
  });

  return (
    <FormBottomSheet title={title} submitLabel={submitLabel} form={form}>
      <TextField
        label="List name"
        placeholder="A shop, a trip or a shipment"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('name')}
        // Closing the bottom sheet blurs the field, which must not show an error.
        onBlur={undefined}
      />
    </FormBottomSheet>
  );
}
