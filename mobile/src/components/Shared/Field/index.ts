export { DateField } from './DateField';
export { FieldError } from './FieldFrame';
export { FormErrorBanner } from './FormErrorBanner';
export { FormMoneyField } from './FormMoneyField';
export { PressableField } from './PressableField';
export { SelectField } from './SelectField';
export { FormTextField, TextField } from './TextField';
