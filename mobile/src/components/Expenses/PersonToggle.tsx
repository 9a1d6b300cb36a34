import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { PersonAvatar } from '@/components/Shared/Avatar';
import { Icon } from '@/components/Shared/Icon';
import { Stack } from '@/components/Shared/Stack';
import { TextLink } from '@/components/Shared/TextLink';
import { Touchable } from '@/components/Shared/Touchable';
import type { Person } from '@/lib/domain/people';
import { playHaptic } from '@/lib/haptics';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { createStyles, RADIUS, SPACING } from '@/lib/theme';

const MIN_PERSON_COUNT_FOR_SELECT_ALL = 5;

interface PersonToggleProps {
  person: Person;
  isSelected: boolean;
  caption: string | undefined;
  onPress: () => void;
}

function PersonToggle({ person, isSelected, caption, onPress }: PersonToggleProps) {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-label={person.label}
      aria-checked={isSelected}
      accessibilityHint={caption}
      onPress={onPress}
      style={[styles.toggle, isSelected && styles.selected]}
    >
      <PersonAvatar person={person} />
      <AppText variant="control" align="center" numberOfLines={2} style={styles.name}>
        {person.label}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="secondary" align="center">
          {caption}
        </AppText>
      ) : null}
      <View style={styles.indicator}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accentText' : 'controlBorder'}
        />
      </View>
    </Touchable>
  );
}

interface PersonToggleGridProps {
  people: Person[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  /** Returns the line under a person's name, such as their share. */
  getCaption?: (person: Person) => string;
}

/** Chooses any number of `people`. */
export function PersonToggleGrid({
  people,
  selectedIds,
  onChange,
  getCaption,
}: PersonToggleGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const allIds = people.map((person) => person.id);
  const areAllSelected = allIds.every((id) => selectedIds.includes(id));

  function togglePerson(participantId: string): void {
    playHaptic('selection');
    onChange(xor(selectedIds, [participantId]));
  }

  return (
    <Stack gap="xs">
      <View style={styles.grid}>
        {people.map((person) => (
          <View key={person.id} style={[styles.cell, isLargeText && styles.wideCell]}>
            <PersonToggle
              person={person}
              isSelected={selectedIds.includes(person.id)}
              caption={getCaption?.(person)}
              onPress={() => togglePerson(person.id)}
            />
          </View>
        ))}
      </View>
      {people.length >= MIN_PERSON_COUNT_FOR_SELECT_ALL && (
        <TextLink
          label={t(areAllSelected ? 'expenses.split.selectNone' : 'expenses.split.selectAll')}
          onPress={() => onChange(areAllSelected ? [] : allIds)}
        />
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  wideCell: { width: '50%' },
  toggle: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: 80,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  name: { maxWidth: '100%', marginTop: SPACING.xs },
  indicator: { position: 'absolute', top: 6, right: 6 },
}));
