import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';

import type { PantryItem } from '@/api/generated';
import { AppText } from '@/components/Shared/AppText';
import { Inline } from '@/components/Shared/Stack';
import { Touchable } from '@/components/Shared/Touchable';
import { getLevelQuantities } from '@/lib/domain/stockCheck';
import { formatQuantity } from '@/lib/format/quantity';
import { type ColorName, useTheme } from '@/lib/theme';

import { useStyles } from './styles';

const ANSWERS = [
  { level: 'finished', color: 'danger', fillHeight: 0 },
  { level: 'some', color: 'warning', fillHeight: 8 },
  { level: 'plenty', color: 'success', fillHeight: 17 },
] as const;

function JarIcon({ color, fillHeight }: { color: ColorName; fillHeight: number }) {
  const hexColor = useTheme().colors[color];

  return (
    <Svg width={26} height={34}>
      <Rect x={6} y={1} width={14} height={4} rx={1.5} fill={hexColor} />
      <Rect
        x={2}
        y={7}
        width={22}
        height={23}
        rx={6}
        fill="none"
        stroke={hexColor}
        strokeWidth={2}
      />
      <Rect x={5} y={27 - fillHeight} width={16} height={fillHeight} rx={3.5} fill={hexColor} />
    </Svg>
  );
}

interface AnswerButtonsProps {
  item: PantryItem;
  onAnswer: (countedQuantity: number) => void;
}

export function AnswerButtons({ item, onAnswer }: AnswerButtonsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const quantityByLevel = getLevelQuantities(item);

  return (
    <Inline align="stretch" style={styles.answers}>
      {ANSWERS.map(({ level, color, fillHeight }) => (
        <Touchable
          key={level}
          onPress={() => onAnswer(quantityByLevel[level])}
          style={styles.answer}
        >
          <JarIcon color={color} fillHeight={fillHeight} />
          <AppText variant="rowTitle" align="center">
            {t(`stockCheck.levels.${level}`)}
          </AppText>
          <AppText variant="caption" color="secondary" align="center">
            {formatQuantity(quantityByLevel[level], item.unit)}
          </AppText>
        </Touchable>
      ))}
    </Inline>
  );
}
