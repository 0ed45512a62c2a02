import { MAX_IMPORT_MEGABYTES } from '@adey/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { Columns } from '../../../components/Operator/Columns';
import { pickCsvFile } from '../../../device/csvPicker';
import { useImportPlaces, usePreviewPlaceImport } from '../../../hooks/useOperatorPlaces';
import { formatInteger } from '../../../i18n';
import { ImportPreview } from './ImportPreview';
import { RefusedRows } from './RefusedRows';

interface ImportDialogProps {
  onClose: () => void;
}

const DIALOG_MAX_WIDTH = 720;

export function ImportDialog({ onClose }: ImportDialogProps): ReactElement {
  const { t } = useTranslation();
  const previewMutation = usePreviewPlaceImport();
  const importMutation = useImportPlaces();
  const [hasPickerFailed, setHasPickerFailed] = useState(false);
  const { data: preview, variables: file } = previewMutation;
  const dialogProps = { title: t('places.import.title'), maxWidth: DIALOG_MAX_WIDTH, onClose };

  async function chooseFile(): Promise<void> {
    setHasPickerFailed(false);
    const pickedFile = await pickCsvFile().catch(() => setHasPickerFailed(true));
    if (!pickedFile) return;
    importMutation.reset();
    previewMutation.mutate(pickedFile);
  }

  if (importMutation.data) {
    const { added, changed, refused } = importMutation.data;
    const counts = { added: formatInteger(added), changed: formatInteger(changed) };
    return (
      <Dialog {...dialogProps}>
        <Notice tone="success" icon={CircleCheck} message={t('places.import.done', counts)} />
        <RefusedRows rows={refused} />
        <Button label={t('common.done')} onPress={onClose} />
      </Dialog>
    );
  }

  const message = preview
    ? t('places.import.previewMessage', { fileName: file?.name })
    : t('places.import.instructions', { megabytes: MAX_IMPORT_MEGABYTES });
  return (
    <Dialog {...dialogProps} message={message}>
      {preview && <ImportPreview result={preview} />}
      {hasPickerFailed && <Notice tone="danger" message={t('places.import.pickerFailed')} />}
      <ErrorNotice error={previewMutation.error ?? importMutation.error} />
      <Columns>
        <Button
          variant={preview ? 'secondary' : 'primary'}
          icon={FileSpreadsheet}
          label={t(file ? 'places.import.chooseAnother' : 'places.import.choose')}
          loading={previewMutation.isPending}
          disabled={importMutation.isPending}
          onPress={chooseFile}
        />
        {preview && file && (
          <Button
            label={t('places.import.confirm')}
            loading={importMutation.isPending}
            disabled={preview.added + preview.changed === 0}
            onPress={() => importMutation.mutate(file)}
          />
        )}
      </Columns>
    </Dialog>
  );
}
