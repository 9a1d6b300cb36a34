import { Row, type RowProps } from '@/components/Shared/Row';
import { Switch } from '@/components/Shared/Toggle';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'leading'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function SwitchRow({ isChecked, onChange, ...rowProps }: SwitchRowProps) {
  const control = <Switch label={rowProps.title} isChecked={isChecked} onChange={onChange} />;
  return <Row isFlush trailingControl={control} {...rowProps} />;
}
