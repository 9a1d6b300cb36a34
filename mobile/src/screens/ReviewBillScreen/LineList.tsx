import partition from 'lodash/partition';
import { type ComponentProps, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { BillTotals } from '@/components/Expenses/BillTotals';
import { addCardPositions } from '@/components/Pantry/cardPositions';
import { AppText } from '@/components/Shared/AppText';
import { Card } from '@/components/Shared/Card';
import { ListBody } from '@/components/Shared/Screen';
import { BodyInsetsContext } from '@/components/Shared/Screen/Screen';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { MAX_BILL_LINE_COUNT } from '@/lib/constants/limits';

import { BillSummary } from './BillSummary';
import { LineRow, type LineRowData } from './LineRow';
import { OldStockSection } from './OldStockSection';
import { SplitSection } from './SplitSection';
import type { ReviewSectionProps } from './useReviewBillController';

type HeaderProps = ComponentProps<typeof SectionHeader>;
type ListEntry = { header: HeaderProps } | LineRowData;

function buildSection(
  header: HeaderProps,
  rows: Pick<LineRowData, 'line' | 'issue'>[],
): ListEntry[] {
  return [{ header }, ...addCardPositions(rows)];
}

/** Keeps a focused share field, which is in the list's footer, above the keyboard. */
function KeyboardAwareScroll(props: ScrollViewProps) {
  const { keyboardClearance } = useContext(BodyInsetsContext);
  return <KeyboardAwareScrollView bottomOffset={keyboardClearance} {...props} />;
}

function ListFooter({ controller }: ReviewSectionProps) {
  const { t } = useTranslation();
  const { lines, totalPaise } = controller;

  return (
    <>
      {lines.length > 0 ? (
        <BillTotals lines={lines} totalPaise={totalPaise} />
      ) : (
        <Card>
          <AppText color="secondary" align="center">
            {t('review.sections.noRows')}
          </AppText>
        </Card>
      )}
      <SplitSection controller={controller} />
    </>
  );
}

/** The screen's body: the summary, the rows to check, the other rows and the split. */
export function LineList({ controller }: ReviewSectionProps) {
  const { t } = useTranslation();
  const { rows, canStock, isSplitByItem, openLine, openBlankLine, updateLine } = controller;
  const [uncertainRows, otherRows] = partition(rows, (row) => row.issue !== null);
  const areMatched =
    canStock && otherRows.length > 0 && otherRows.every(({ line }) => line.product);
  const addRowLink =
    rows.length < MAX_BILL_LINE_COUNT
      ? ({ icon: 'add', label: t('review.sections.addRow'), onPress: openBlankLine } as const)
      : undefined;
  const hint = canStock ? t('review.sections.tickHint') : undefined;
  const uncertainHeader = { title: t('review.sections.uncertain'), detail: uncertainRows.length };
  const otherHeader = {
    title: areMatched ? t('review.sections.matched') : t('review.sections.items'),
    detail: otherRows.length || undefined,
    link: addRowLink,
  };

  function buildEntries(): ListEntry[] {
    if (uncertainRows.length === 0) {
      return buildSection(otherHeader, otherRows);
    }
    if (otherRows.length === 0) {
      return buildSection({ ...uncertainHeader, link: addRowLink }, uncertainRows);
    }
    return [
      ...buildSection({ ...uncertainHeader, hint }, uncertainRows),
      ...buildSection(otherHeader, otherRows),
    ];
  }

  return (
    <ListBody
      data={buildEntries()}
      keyExtractor={(entry) => ('header' in entry ? entry.header.title : entry.line.key)}
      getItemType={(entry) => ('header' in entry ? 'header' : 'row')}
      renderItem={({ item: entry }) =>
        'header' in entry ? (
          <SectionHeader {...entry.header} />
        ) : (
          <LineRow
            {...entry}
            canStock={canStock}
            isSplitByItem={isSplitByItem}
            onOpen={openLine}
            onUpdate={updateLine}
          />
        )
      }
      automaticallyAdjustKeyboardInsets={false}
      renderScrollComponent={KeyboardAwareScroll}
      ListHeaderComponent={
        <>
          <BillSummary controller={controller} />
          {canStock && <OldStockSection controller={controller} />}
        </>
      }
      ListFooterComponent={<ListFooter controller={controller} />}
    />
  );
}
