import { LIMITS } from '@fullspin/contract/limits';
import type { ReactElement } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import TextField from '../TextField';

interface Props {
  value: string;
  error: string | undefined;
  placeholder?: string;
  onChangeText: (text: string) => void;
}

const ListNameField = (props: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('lists.name')}
      characterLimit={LIMITS.listTitleMaxLength}
      enterKeyHint="done"
      {...props}
    />
  );
};

export default ListNameField;
