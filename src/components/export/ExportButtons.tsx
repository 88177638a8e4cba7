import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {usePlatform} from '../../context/platform.context';
import {useSession} from '../../context/session.context';
import {useShowToast} from '../../context/toast.context';
import type {CsvFile} from '../../platform/platform';
import {hasErrorCode} from '../../services/api/apiError';
import {emailExport} from '../../services/exports.service';
import {useAppSelector} from '../../store/hooks';
import {selectAccount} from '../../store/profile.slice';
import {ErrorNotice} from '../sync/ErrorNotice';
import {Button} from '../ui/Button';
import {Notice} from '../ui/feedback/Notice';
import {Row} from '../ui/Row';

interface ExportButtonsProps {
  /** Names the export in the email's subject. */
  title: string;
  buildFiles: () => CsvFile[];
  /** Runs after the files were shared or sent, and not if the user cancels. */
  onExported: () => Promise<void> | void;
  isDisabled?: boolean;
}

/**
 * The buttons that share or email an export. When the phone does not report
 * whether a share succeeded, they ask the user.
 */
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

  const [isOutcomeUnknown, setIsOutcomeUnknown] = useState(false);

  async function completeExport(toastText: string): Promise<void> {
    await onExported();
    showToast({text: toastText});
  }

  async function sendEmail(): Promise<void> {
    await emailExport(apiClient, {title, files: buildFiles()});
    await completeExport(`Sent to ${account.email}`);
  }

  async function shareExport(): Promise<void> {
    const result = await shareFiles(buildFiles());
    setIsOutcomeUnknown(result === 'unknown');
    if (result === 'shared') {
      await confirmShare();
    }
  }

  function confirmShare(): Promise<void> {
    return completeExport('Export shared');
  }

  const delivery = useMutation({
    mutationFn: (channel: 'email' | 'share') =>
      channel === 'email' ? sendEmail() : shareExport(),
  });
  const confirmation = useMutation({mutationFn: confirmShare});
  const activeChannel = delivery.isPending ? delivery.variables : null;

  if (isOutcomeUnknown) {
    return (
      <>
        <ErrorNotice error={confirmation.error} />
        <Notice
          tone="accent"
          icon="help-circle"
          text="Did you send or save the file?"
        />
        <Row>
          <Button
            label="Not yet"
            variant="secondary"
            isWide
            onPress={() => setIsOutcomeUnknown(false)}
          />
          <Button
            label="Yes"
            isWide
            isLoading={confirmation.isPending}
            onPress={confirmation.mutate}
          />
        </Row>
      </>
    );
  }
  return (
    <>
      {hasErrorCode(delivery.error, 'rate_limited') ? (
        <Notice
          tone="warning"
          text="You've sent too many emails this hour. Use Share, or try again later."
        />
      ) : (
        <ErrorNotice error={delivery.error} />
      )}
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
