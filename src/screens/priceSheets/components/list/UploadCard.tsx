import {ActivityIndicator, StyleSheet} from 'react-native';

import {AppText} from '../../../../components/ui/AppText';
import {Card} from '../../../../components/ui/Card';
import {Notice} from '../../../../components/ui/feedback/Notice';
import {IconTile} from '../../../../components/ui/IconTile';
import {Touchable} from '../../../../components/ui/Touchable';
import {useColors} from '../../../../context/appearance.context';
import {usePlatform} from '../../../../context/platform.context';
import {useShowError} from '../../../../hooks/useShowError';
import type {PickedDocument} from '../../../../platform/platform';
import {ApiError} from '../../../../services/api/apiError';
import {getErrorMessage} from '../../../../services/api/errorMessage';
import {MAX_FILE_SIZE_MB} from '../../../../services/priceSheets.service';
import {spacing} from '../../../../theme/layout';
import {usePriceSheetMutation} from '../../hooks/usePriceSheetApi';

const ICON_SIZE = 56;

const REFUSAL_CODE_PATTERN = /^(sheet_.*|payload_too_large|conflict)$/;
const FILE_TOO_LARGE_MESSAGE = `That file is over ${MAX_FILE_SIZE_MB} MB. Split it or remove its pictures.`;

export function UploadCard({
  onUploaded,
}: {
  onUploaded: (priceSheetId: string) => void;
}) {
  const colors = useColors();
  const {pickSpreadsheet} = usePlatform();
  const showError = useShowError();
  const upload = usePriceSheetMutation((api, document: PickedDocument) =>
    api.uploadFile(document),
  );
  const cardStyle = [styles.card, {borderColor: colors.accentOutline}];

  async function chooseFile(): Promise<void> {
    const document = await pickSpreadsheet();
    if (document) {
      upload.mutate(document, {onSuccess: ({id}) => onUploaded(id)});
    }
  }

  return (
    <>
      {upload.isPending ? (
        <Card aria-live="polite" style={cardStyle}>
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
          <Card style={[cardStyle, styles.dashed]}>
            <IconTile icon="cloud-upload-outline" size={ICON_SIZE} />
            <CardText
              title="Choose a supplier's file"
              caption="Excel, CSV or TSV, up to 20,000 rows"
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

/** Returns the cause of a refusal, which the server writes in the user's words. */
function describeUploadError(error: Error): string {
  const isRefusal =
    error instanceof ApiError && REFUSAL_CODE_PATTERN.test(error.code);
  return isRefusal
    ? (error.serverMessage ?? FILE_TOO_LARGE_MESSAGE)
    : getErrorMessage(error);
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.section,
    borderWidth: 1.5,
  },
  dashed: {borderStyle: 'dashed'},
  spinner: {height: ICON_SIZE},
  title: {marginTop: spacing.small},
});
