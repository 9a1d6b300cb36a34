import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/Shared/AppText';
import { Avatar } from '@/components/Shared/Avatar';
import { FieldError } from '@/components/Shared/Field';
import { Icon } from '@/components/Shared/Icon';
import { SearchField } from '@/components/Shared/SearchField';
import { Inline, Stack } from '@/components/Shared/Stack';
import { TextLink } from '@/components/Shared/TextLink';
import { Touchable } from '@/components/Shared/Touchable';
import { TRIP_LIMITS } from '@/lib/constants/limits';
import { playHaptic } from '@/lib/haptics';

import { useStyles } from './styles';
import { getGuestNameError, type Guest, listGuests, type TripFormValues } from './tripForm';

function GuestChip({ name, onRemove }: { name: string; onRemove: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={t('trips.form.removeGuest', { name })}
      onPress={onRemove}
      style={styles.guest}
    >
      <Avatar isOutlined name={name} colorIndex={0} size={28} />
      <AppText variant="control" style={styles.guestName}>
        {name}
      </AppText>
      <Icon name="close" size={16} color="secondary" />
    </Touchable>
  );
}

export function GuestsField() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, getValues, setError, clearErrors } = useFormContext<TripFormValues>();
  const { field: guestsField } = useController({ control, name: 'guests' });
  const {
    field: { ref, ...nameField },
    fieldState,
  } = useController({ control, name: 'newGuestName' });
  const guests = guestsField.value;
  const hasTypedName = nameField.value.trim() !== '';

  function setGuests(newGuests: Guest[]): void {
    playHaptic('selection');
    guestsField.onChange(newGuests);
    // The error about the number of people is shown on that field.
    clearErrors('memberIds');
  }

  function addGuest(): void {
    const message = getGuestNameError(getValues());
    if (message) {
      setError('newGuestName', { message });
    } else {
      setGuests(listGuests(getValues()));
      nameField.onChange('');
    }
  }

  function changeName(name: string): void {
    clearErrors('newGuestName');
    nameField.onChange(name);
  }

  return (
    <Stack gap="sm">
      <AppText variant="label" color="secondary">
        {t('trips.form.guests')}
      </AppText>
      {guests.length > 0 && (
        <Inline style={styles.guests}>
          {guests.map((guest) => (
            <GuestChip
              key={guest.id ?? guest.name}
              name={guest.name}
              onRemove={() => setGuests(guests.filter((other) => other !== guest))}
            />
          ))}
        </Inline>
      )}
      <SearchField
        ref={ref}
        icon="person-add-outline"
        label={t('trips.form.guestName')}
        placeholder={t('trips.form.guestName')}
        value={nameField.value}
        maxLength={TRIP_LIMITS.guestNames.items.maxLength}
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior={hasTypedName ? 'submit' : 'blurAndSubmit'}
        onChangeText={changeName}
        onSubmitEditing={addGuest}
        trailing={hasTypedName && <TextLink label={t('trips.form.addGuest')} onPress={addGuest} />}
      />
      <FieldError message={fieldState.error?.message} />
      <AppText variant="detail" color="secondary">
        {t('trips.form.guestHint')}
      </AppText>
    </Stack>
  );
}
