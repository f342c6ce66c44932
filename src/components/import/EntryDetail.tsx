import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaItem } from '../../domain/library/types';
import { useAppStore } from '../../hooks/useStores';
import { describeRejection } from '../../stores/library/describeProblems';
import { describeSubtitleError } from '../../stores/library/describeSubtitleError';
import type { ImportEntry } from '../../stores/library/importEntries';
import { formatByteCount } from '../../utils/format';
import { describeItemStatus, getItemStatus } from '../library/itemStatus';
import { METADATA_SEPARATOR } from '../library/metadataText';
import { useItemActivity } from '../library/useItemActivity';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

function StatusText({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="metadata" color="textSecondary" numberOfLines={2}>
      {text}
    </AppText>
  );
}

function ErrorText({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="danger">
      {text}
    </AppText>
  );
}

function ImportedText({ item }: { item: MediaItem }): ReactElement {
  const { t } = useTranslation();
  const status = getItemStatus(item, useItemActivity(item.id));
  return (
    <StatusText
      text={t('import.entry.imported') + METADATA_SEPARATOR + describeItemStatus(t, status)}
    />
  );
}

function CopyProgress({
  copiedBytes,
  sizeBytes,
}: {
  copiedBytes: number;
  sizeBytes: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const copied = formatByteCount(copiedBytes);
  if (!sizeBytes) return <StatusText text={t('import.entry.copyingUnknownSize', { copied })} />;
  return (
    <>
      <ProgressBar fraction={copiedBytes / sizeBytes} />
      <StatusText text={t('import.entry.copying', { copied, total: formatByteCount(sizeBytes) })} />
    </>
  );
}

/** What an entry's row says under the file name. */
export function EntryDetail({ entry }: { entry: ImportEntry }): ReactElement {
  const { t } = useTranslation();
  // The item can be deleted while its entry is still listed.
  const item = useAppStore('library', (state) =>
    'itemId' in entry ? state.items[entry.itemId] : undefined,
  );
  // The units of a course often repeat their titles.
  const folderName = useAppStore('library', (state) => item && state.folders[item.folderId]?.name);

  switch (entry.status) {
    case 'copying':
      return <CopyProgress copiedBytes={entry.copiedBytes} sizeBytes={entry.file.sizeBytes} />;
    case 'imported':
      return item ? <ImportedText item={item} /> : <StatusText text={t('import.entry.imported')} />;
    case 'rejected':
      return <ErrorText text={describeRejection(entry.reason, entry.file.name)} />;
    case 'subtitleMalformed':
      return <ErrorText text={describeSubtitleError(entry.error)} />;
    case 'subtitleOffered':
    case 'subtitleAttached':
      return (
        <StatusText
          text={
            item
              ? t(`import.entry.${entry.status}`, { title: item.title }) +
                METADATA_SEPARATOR +
                folderName
              : t('import.entry.subtitleUnmatched')
          }
        />
      );
    default:
      return <StatusText text={t(`import.entry.${entry.status}`)} />;
  }
}
