import {ActivityIndicator, StyleSheet} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import {Notice} from '../../../components/ui/feedback/Notice';
import {IconTile} from '../../../components/ui/IconTile';
import {Touchable} from '../../../components/ui/Touchable';
import {useColors} from '../../../context/appearance.context';
import {usePlatform} from '../../../context/platform.context';
import {useShowError} from '../../../hooks/useShowError';
import type {PickedDocument} from '../../../platform/platform';
import {ApiError, type ApiErrorCode} from '../../../services/api/apiError';
import {getErrorMessage} from '../../../services/api/errorMessage';
import {radius, spacing} from '../../../theme/layout';
import {usePriceSheetMutation} from '../hooks/usePriceSheetApi';

const ICON_SIZE = 56;

const UPLOAD_ERROR_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  payload_too_large:
    'That file is over 10 MB, or over 64 MB once unpacked. Split it or remove its pictures.',
  sheet_too_many_rows:
    'That file has over 20,000 rows. Split it into smaller files.',
  sheet_too_many_columns:
    "That file has over 200 columns. Remove the ones you don't need.",
  sheet_unsupported_format:
    "That kind of file can't be read. Save it as XLSX or CSV, with no password.",
  sheet_unreadable:
    'That file is damaged or has a stray quotation mark. Open it in a spreadsheet and save it again.',
  sheet_empty: 'That file has no product rows.',
};

export function UploadCard({
  onUploaded,
}: {
  onUploaded: (priceSheetId: string) => void;
}) {
  const colors = useColors();
  const {pickSpreadsheet} = usePlatform();
  const showError = useShowError();
  const upload = usePriceSheetMutation((api, document: PickedDocument) =>
    api.uploadSheet(document),
  );

  async function chooseFile(): Promise<void> {
    const document = await pickSpreadsheet();
    if (document) {
      upload.mutate(document, {onSuccess: sheet => onUploaded(sheet.id)});
    }
  }

  return (
    <>
      {upload.isPending ? (
        <Card aria-live="polite" style={styles.card}>
          <ActivityIndicator
            size="large"
            color={colors.accent}
            style={styles.spinner}
          />
          <CardText
            title="Reading your file…"
            caption={upload.variables.name}
          />
        </Card>
      ) : (
        <Touchable
          onPress={() => {
            chooseFile().catch(showError);
          }}>
          <Card
            style={[
              styles.card,
              styles.dashed,
              {borderColor: colors.accentOutline},
            ]}>
            <IconTile icon="cloud-upload-outline" size={ICON_SIZE} />
            <CardText
              title="Choose a supplier's file"
              caption="CSV, TSV or XLSX, up to 20,000 rows"
            />
          </Card>
        </Touchable>
      )}
      {upload.error && (
        <Notice tone="danger" text={describeUploadError(upload.error)} />
      )}
    </>
  );
}

function CardText({title, caption}: {title: string; caption: string}) {
  return (
    <>
      <AppText variant="value" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText
        variant="caption"
        color="textMuted"
        align="center"
        numberOfLines={2}>
        {caption}
      </AppText>
    </>
  );
}

function describeUploadError(error: Error): string {
  const message =
    error instanceof ApiError && UPLOAD_ERROR_MESSAGES[error.code];
  return message || getErrorMessage(error);
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.section,
    borderRadius: radius.card,
    borderWidth: 1.5,
  },
  dashed: {borderStyle: 'dashed'},
  spinner: {height: ICON_SIZE},
  title: {marginTop: spacing.small},
});
