import type { PantryCoverage } from '@/api/generated';
import { AppText } from '@/components/Shared/AppText';
import { formatCoverage } from '@/lib/format/nutrition';

export function CoverageText({ coverage }: { coverage: PantryCoverage }) {
  const isComplete = coverage.inStockCount === coverage.totalCount;
  return (
    <AppText variant="detail" color={isComplete ? 'success' : 'secondary'}>
      {formatCoverage(coverage)}
    </AppText>
  );
}
