import { useTranslation } from 'react-i18next';

import { PersonField, type PersonFieldProps } from './PersonField';

export function PayerField(props: Omit<PersonFieldProps, 'label'>) {
  const { t } = useTranslation();
  return <PersonField label={t('expenses.fields.payer')} {...props} />;
}
