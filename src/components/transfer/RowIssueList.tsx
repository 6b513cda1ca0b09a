import { type ReactElement, useMemo } from 'react';
import { SectionList, type SectionListRenderItemInfo, View } from 'react-native';

import type { FilePreview } from '../../domain/import/importPreview';
import type { RowIssue } from '../../domain/import/rowReader';
import { formatCount } from '../../domain/text/plural';
import { AppText } from '../../ui/AppText';

interface IssueSection {
  title: string;
  fileName: string;
  data: readonly RowIssue[];
}

function listSections(previews: readonly FilePreview[]): IssueSection[] {
  return [
    ...previews.map(({ name, changedRows }) => ({
      title: `${formatCount(changedRows.length, 'row')} kept with a change`,
      fileName: name,
      data: changedRows,
    })),
    ...previews.map(({ name, skippedRows }) => ({
      title: `${formatCount(skippedRows.length, 'row')} skipped`,
      fileName: name,
      data: skippedRows,
    })),
  ].filter(({ data }) => data.length > 0);
}

// A section looks like one card, but is drawn in parts so that its rows can be virtualised.

function renderSectionHeader({ section }: { section: IssueSection }): ReactElement {
  return (
    <View className="rounded-t-card border border-b-0 border-line bg-card px-4 pb-2 pt-4">
      <AppText variant="overline" role="heading" aria-level={2}>
        {section.title}
      </AppText>
      <AppText variant="label">{section.fileName}</AppText>
    </View>
  );
}

function renderIssue({ item }: SectionListRenderItemInfo<RowIssue, IssueSection>): ReactElement {
  return (
    <View accessible testID="row-issue" className="border-x border-line bg-card px-4">
      <View className="flex-row gap-3 border-t border-line py-2.5">
        <AppText variant="small" tone="muted" className="min-w-[56px]">
          Row {item.rowNumber}
        </AppText>
        <AppText variant="small" weight="regular" className="flex-1">
          {item.reason}
        </AppText>
      </View>
    </View>
  );
}

function renderSectionFooter(): ReactElement {
  return <View className="mb-3 h-4 rounded-b-card border border-t-0 border-line bg-card" />;
}

interface RowIssueListProps {
  previews: readonly FilePreview[];
  /** Scrolls with the list. */
  header: ReactElement;
}

/** Lists every changed or skipped row with its reason. */
export function RowIssueList({ previews, header }: RowIssueListProps): ReactElement {
  const sections = useMemo(() => listSections(previews), [previews]);
  return (
    <SectionList
      tabIndex={0}
      sections={sections}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      ListHeaderComponent={header}
      renderSectionHeader={renderSectionHeader}
      renderItem={renderIssue}
      renderSectionFooter={renderSectionFooter}
      stickySectionHeadersEnabled={false}
      windowSize={5}
    />
  );
}
