import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../domain/numberFormats';
import type { RowNotice } from '../../../formats/importTypes';
import type { ImportPreview } from '../../../queries/useImportPreview';
import type { OpenedFile } from '../../../queries/useOpenImportFile';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { describeAdditions, FORMAT_NAMES } from '../importTexts';

interface SummaryHeaderProps {
  openedFile: OpenedFile;
  preview: ImportPreview;
}

export function SummaryHeader({ openedFile, preview }: SummaryHeaderProps): ReactNode {
  const { notices, unusedColumnNames = [] } = preview.contents;
  const { duplicateCount } = preview.summary;
  const skippedCount = countRows(notices, 'skipped');
  const changedCount = countRows(notices, 'changed');
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title">
        {getHeadline(preview)}
      </Text>
      <Text variant="caption" color="textMuted">
        {FORMAT_NAMES[openedFile.file.format]} · {openedFile.name}
      </Text>
      {duplicateCount > 0 && (
        <Text variant="caption" color="textMuted">
          Already on this phone: {formatCount(duplicateCount, 'measurement')}
        </Text>
      )}
      {unusedColumnNames.length > 0 && (
        <Text variant="caption" color="textMuted">
          Columns not imported: {unusedColumnNames.join(', ')}
        </Text>
      )}
      {openedFile.encodingWarning !== null && (
        <Text variant="caption" color="warning">
          {openedFile.encodingWarning}
        </Text>
      )}
      {notices.length > 0 && (
        <View style={styles.tags}>
          {skippedCount > 0 && (
            <Tag severity="error" text={`${formatCount(skippedCount, 'row')} left out`} />
          )}
          {changedCount > 0 && (
            <Tag severity="warning" text={`${formatCount(changedCount, 'row')} changed`} />
          )}
        </View>
      )}
    </View>
  );
}

function getHeadline({ contents, summary }: ImportPreview): string {
  const { pendingQuestion, dateOrderQuestion, histories } = contents;
  if (pendingQuestion !== undefined) {
    // The question about dates has a card of its own.
    return pendingQuestion === dateOrderQuestion?.text ? 'One question first' : pendingQuestion;
  }
  if (summary.watches.length > 0) {
    return `Adds ${describeAdditions(summary)}`;
  }
  return histories.length > 0 ? 'Nothing new in this file' : 'No row can be imported';
}

function countRows(notices: readonly RowNotice[], kind: RowNotice['kind']): number {
  return new Set(notices.filter(notice => notice.kind === kind).map(({ lineNumber }) => lineNumber))
    .size;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.xs },
});
