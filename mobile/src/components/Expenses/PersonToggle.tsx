import xor from 'lodash/xor';
import { View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { PersonAvatar } from '@/components/Shared/Avatar';
import { Icon } from '@/components/Shared/Icon';
import { Touchable } from '@/components/Shared/Touchable';
import type { Person } from '@/lib/domain/people';
import { playHaptic } from '@/lib/haptics';
import { createStyles, RADIUS, SPACING } from '@/lib/theme';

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

/** Chooses any number of `people`, three to a row. */
export function PersonToggleGrid({
  people,
  selectedIds,
  onChange,
  getCaption,
}: PersonToggleGridProps) {
  const styles = useStyles();

  function togglePerson(participantId: string): void {
    playHaptic('selection');
    onChange(xor(selectedIds, [participantId]));
  }

  return (
    <View style={styles.grid}>
      {people.map((person) => (
        <View key={person.id} style={styles.cell}>
          <PersonToggle
            person={person}
            isSelected={selectedIds.includes(person.id)}
            caption={getCaption?.(person)}
            onPress={() => togglePerson(person.id)}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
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
