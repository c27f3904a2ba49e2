import { type ReactElement, useState } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { Resource } from '../../hooks/useResource';
import { useTranslation } from '../../hooks/useTranslation';
import type { DiaryTotals } from '../../redux/outbox/diaryProjections';
import SearchField from '../SearchField';
import ListenList from './ListenList';

interface Props {
  year: number | null;
  totals: Resource<DiaryTotals>;
}

const ListenSearch = ({ year, totals }: Props): ReactElement => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  return (
    <>
      <SearchField
        label={t('diary.searchLabel')}
        value={text}
        onChangeText={setText}
        autoFocus
      />
      <ListenList year={year} query={query} totals={totals} />
    </>
  );
};

export default ListenSearch;
