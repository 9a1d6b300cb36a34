import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/Shared/Skeleton';
import { Stack } from '@/components/Shared/Stack';
import { RADIUS } from '@/lib/theme';

/** The loading layout of Nutrition and Recipe Detail: a ring or dish, nutrients, then a list. */
export function NutritionSkeleton() {
  return (
    <Skeleton>
      <Stack align="center" gap="xl">
        <SkeletonBlock width={212} height={212} borderRadius={RADIUS.pill} />
        <SkeletonBlock height={80} borderRadius={RADIUS.card} />
      </Stack>
      <SkeletonRows />
    </Skeleton>
  );
}
