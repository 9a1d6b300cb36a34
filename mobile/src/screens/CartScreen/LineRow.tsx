import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CardPosition } from '@/components/Pantry/cardPositions';
import { PendingMark } from '@/components/Pantry/PendingMark';
import { AppText } from '@/components/Shared/AppText';
import { PersonAvatar } from '@/components/Shared/Avatar';
import { CardSegment } from '@/components/Shared/Card';
import { ProductImage } from '@/components/Shared/ProductImage';
import { Row, type RowProps } from '@/components/Shared/Row';
import { TextLink } from '@/components/Shared/TextLink';
import { Checkbox } from '@/components/Shared/Toggle';
import { formatQuantity } from '@/lib/format/quantity';
import type { People } from '@/lib/hooks/usePeople';
import type { ReplicaCartLine } from '@/sync/replica';

import { useStyles } from './styles';
import type { LineActions } from './useLineActions';

const DIVIDER_INSET = 112;

interface LineRowProps extends CardPosition {
  line: ReplicaCartLine;
  people: People;
  actions: LineActions;
}

export const LineRow = memo(function LineRow({ line, people, actions, ...position }: LineRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isBought = line.status === 'bought';
  const amount = formatQuantity(line.quantity, line.unit);
  // The participant id is empty while this phone's own change is in the outbox.
  const participantId = isBought ? line.boughtBy : line.addedBy;
  const person = participantId ? people.getPerson(participantId) : people.currentPerson;
  const addedByText = person.isCurrentUser
    ? t('cart.line.addedByYou')
    : t('cart.line.addedBy', { name: person.shortName });

  const openProps: Partial<RowProps> = {
    subtitle: line.source === 'manual' ? addedByText : t(`cart.line.sources.${line.source}`),
    trailing: (
      <View style={styles.amountPill}>
        <AppText variant="control">{amount}</AppText>
      </View>
    ),
  };
  const stockedProps: Partial<RowProps> = {
    subtitle: t('cart.bought.stocked', { amount }),
    trailing: <PersonAvatar person={person} size={28} />,
  };
  const unstockedProps: Partial<RowProps> = {
    subtitle: amount,
    trailingControl: (
      <TextLink
        label={t('pantry.add.title')}
        accessibilityLabel={t('pantry.add.named', { name: line.name })}
        onPress={() => actions.stockLine(line)}
      />
    ),
  };
  const boughtProps = line.itemId ? stockedProps : unstockedProps;

  return (
    <CardSegment dividerInset={DIVIDER_INSET} {...position}>
      <Row
        title={line.name}
        titleColor={isBought ? 'secondary' : 'text'}
        isStruckThrough={isBought}
        subtitleIcon={line.isPending && <PendingMark />}
        leadingControl={
          <Checkbox
            label={t('cart.bought.checkbox', { name: line.name })}
            isChecked={isBought}
            onChange={() => (isBought ? actions.reopenLine(line) : actions.buyLine(line))}
          />
        }
        leading={
          <View style={isBought && styles.boughtImage}>
            <ProductImage imageUrl={line.imageUrl} category={line.category} />
          </View>
        }
        onPress={() => actions.editLine(line)}
        {...(isBought ? boughtProps : openProps)}
      />
    </CardSegment>
  );
});
