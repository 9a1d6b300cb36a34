import { AppText } from '@/components/Shared/AppText';
import { Icon } from '@/components/Shared/Icon';
import { type TextVariant, TYPOGRAPHY } from '@/lib/theme';

const APPEARANCES = {
  more: { icon: 'arrow-up', color: 'danger' },
  less: { icon: 'arrow-down', color: 'success' },
} as const;

interface ChangeTextProps {
  direction: keyof typeof APPEARANCES;
  variant: TextVariant;
  text: string;
}

export function ChangeText({ direction, variant, text }: ChangeTextProps) {
  const { icon, color } = APPEARANCES[direction];

  return (
    <AppText variant={variant} color={color}>
      <Icon name={icon} size={TYPOGRAPHY[variant].fontSize - 1} color={color} /> {text}
    </AppText>
  );
}
