import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TripCover } from '@/api/generated';
import { Columns } from '@/components/Shared/Stack';
import { Touchable } from '@/components/Shared/Touchable';
import { TripCoverImage } from '@/components/Trips/TripCoverImage';
import { playHaptic } from '@/lib/haptics';

import { useStyles } from './styles';
import type { TripFormValues } from './tripForm';

export function CoverField() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController<TripFormValues, 'cover'>({ name: 'cover' });

  function selectCover(cover: TripCover): void {
    playHaptic('selection');
    field.onChange(cover);
  }

  return (
    <Columns isAlwaysHorizontal role="radiogroup" aria-label={t('trips.form.cover')} gap="sm">
      {Object.values(TripCover).map((cover) => (
        <Touchable
          key={cover}
          role="radio"
          aria-label={t(`trips.covers.${cover}`)}
          aria-checked={cover === field.value}
          onPress={() => selectCover(cover)}
          style={[styles.cover, cover === field.value && styles.selectedCover]}
        >
          <TripCoverImage cover={cover} size={66} />
        </Touchable>
      ))}
    </Columns>
  );
}
