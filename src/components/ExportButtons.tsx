import {useMutation} from '@tanstack/react-query';

import {usePlatform} from '../context/platform.context';
import {useSession} from '../context/session.context';
import {useShowToast} from '../context/toast.context';
import type {CsvFile} from '../platform/platform';
import {emailExport} from '../services/exports.service';
import {useAppSelector} from '../store/hooks';
import {selectAccount} from '../store/profile.slice';
import {Button} from './Button';
import {ErrorNotice} from './ErrorNotice';
import {Row} from './Row';

interface ExportButtonsProps {
  /** Names the export in the email's subject. */
  title: string;
  buildFiles: () => CsvFile[];
  /** Runs after the files were shared or sent, and not if the user cancels. */
  onExported: () => Promise<void> | void;
  isDisabled?: boolean;
}

/** The footer of every export sheet: "Email to me", where offered, and Share. */
export function ExportButtons({
  title,
  buildFiles,
  onExported,
  isDisabled,
}: ExportButtonsProps) {
  const {shareFiles} = usePlatform();
  const {apiClient} = useSession();
  const showToast = useShowToast();
  const account = useAppSelector(selectAccount);

  const delivery = useMutation({
    mutationFn: async (channel: 'share' | 'email') => {
      if (channel === 'email') {
        await emailExport(apiClient, {title, files: buildFiles()});
        await onExported();
        showToast({text: `Sent to ${account.email}`});
      } else if (await shareFiles(buildFiles())) {
        await onExported();
        showToast({text: 'Export shared'});
      }
    },
  });
  const activeChannel = delivery.isPending ? delivery.variables : null;

  return (
    <>
      <ErrorNotice error={delivery.error} />
      <Row>
        {account.canEmailExports && (
          <Button
            label="Email to me"
            icon="mail-outline"
            variant="secondary"
            isWide
            isDisabled={isDisabled || delivery.isPending}
            isLoading={activeChannel === 'email'}
            onPress={() => delivery.mutate('email')}
          />
        )}
        <Button
          label="Share"
          icon="share-outline"
          isWide
          isDisabled={isDisabled || delivery.isPending}
          isLoading={activeChannel === 'share'}
          onPress={() => delivery.mutate('share')}
        />
      </Row>
    </>
  );
}
