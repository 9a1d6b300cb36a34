import { useTranslation } from 'react-i18next';

import { buildPersonOption } from '@/components/Expenses/PersonField';
import { AppText } from '@/components/Shared/AppText';
import { Avatar } from '@/components/Shared/Avatar';
import { RowCard } from '@/components/Shared/Card';
import { Footnote } from '@/components/Shared/Footnote';
import { Icon } from '@/components/Shared/Icon';
import { OptionSheet } from '@/components/Shared/OptionSheet';
import { Row } from '@/components/Shared/Row';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { Stack } from '@/components/Shared/Stack';
import { Touchable } from '@/components/Shared/Touchable';
import { GUEST_CHOICE, type NameMapping } from '@/lib/domain/importMapping';
import type { Person } from '@/lib/domain/people';
import { useSheet } from '@/lib/hooks/useSheet';
import { createStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/lib/theme';

const AVATAR_SIZE = 28;

interface MappingRowProps {
  mapping: NameMapping;
  candidates: Person[];
  onSelect: (choice: string) => void;
}

function MappingRow({ mapping: { name, choice }, candidates, onSelect }: MappingRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useSheet();

  const options = [
    ...candidates.map((person) => buildPersonOption(person, AVATAR_SIZE)),
    {
      value: GUEST_CHOICE,
      label: t('expenses.personStatus.guest'),
      description: t('splitwise.mapping.guestHint', { name }),
      leading: <Avatar isOutlined name={name} colorIndex={0} size={AVATAR_SIZE} />,
    },
  ];
  const selectedOption = options.find((option) => option.value === choice);
  const choiceLabel = selectedOption?.label ?? t('splitwise.mapping.choose');

  return (
    <>
      <Row
        title={name}
        subtitle={t('splitwise.mapping.inSplitwise')}
        trailing={<Icon name="arrow-forward" size={16} color="secondary" />}
        trailingControl={
          <Touchable
            aria-label={`${name}: ${choiceLabel}`}
            onPress={sheet.open}
            style={[styles.choice, !selectedOption && styles.unchosen]}
          >
            {selectedOption?.leading}
            <AppText
              variant="control"
              color={selectedOption ? 'text' : 'warning'}
              numberOfLines={1}
              style={styles.choiceLabel}
            >
              {choiceLabel}
            </AppText>
            <Icon name="chevron-down" size={14} color="secondary" />
          </Touchable>
        }
      />
      <OptionSheet
        title={t('splitwise.mapping.question', { name })}
        options={options}
        value={choice}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onChange={onSelect}
      />
    </>
  );
}

interface MappingSectionProps {
  mappings: NameMapping[];
  candidates: Person[];
  onSelect: (index: number, choice: string) => void;
}

export function MappingSection({ mappings, candidates, onSelect }: MappingSectionProps) {
  const { t } = useTranslation();
  const hasGuest = mappings.some(({ choice }) => choice === GUEST_CHOICE);

  return (
    <>
      <SectionHeader title={t('splitwise.mapping.title')} />
      <Stack>
        <RowCard dividerInset={SPACING.lg}>
          {mappings.map((mapping, index) => (
            <MappingRow
              key={mapping.name}
              mapping={mapping}
              candidates={candidates}
              onSelect={(choice) => onSelect(index, choice)}
            />
          ))}
        </RowCard>
        {hasGuest && <Footnote text={t('splitwise.mapping.guestNote')} />}
      </Stack>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    width: 132,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  unchosen: {
    paddingLeft: SPACING.md,
    borderColor: colors.warning,
    backgroundColor: colors.warningTint,
  },
  choiceLabel: { flex: 1 },
}));
