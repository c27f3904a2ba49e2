import type { ReactElement } from 'react';

import { useTranslation } from '../hooks/useTranslation';
import MenuChip from './MenuChip';

interface Props {
  /** The first year of a decade, as returned by `getReleaseDecade`. */
  value: number | null;
  onChange: (decade: number | null) => void;
  /** The decades to offer, in menu order. */
  decades: readonly number[];
}

const DecadeFilterChip = ({
  value,
  onChange,
  decades,
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <MenuChip
      title={t('filters.decade')}
      options={[
        { value: null, label: t('filters.allDecades') },
        ...decades.map(decade => ({
          value: decade,
          label: t('filters.decadeName', { decade }),
        })),
      ]}
      value={value}
      onChange={onChange}
    />
  );
};

export default DecadeFilterChip;
