import { LIMITS } from '@fullspin/contract/limits';
import { saveTierListSchema, type TierList } from '@fullspin/contract/lists';
import { type ReactElement, useCallback, useState } from 'react';
import { z } from 'zod';

import { useTranslation } from '../../hooks/useTranslation';
import { truncateText } from '../../utils/excerpts';
import {
  DEFAULT_TIERS,
  type DraftTier,
  getTierAlbums,
} from '../../utils/listEdits';
import Screen from '../Screen';
import TabStrip from '../TabStrip';
import ListNameField from './ListNameField';
import ListSaveBar from './ListSaveBar';
import TierBoard from './TierBoard';
import TierListStoryButton from './TierListStoryButton';
import TierSettings from './TierSettings';
import { useListForm } from './useListForm';

const TABS = ['albums', 'tiers'] as const;

interface Values {
  artistId: string;
  title: string;
  tiers: DraftTier[];
}

const formSchema = z.preprocess(
  (values: Values) => ({
    ...values,
    tiers: values.tiers.map(({ label, albums }) => ({
      label,
      albumIds: albums.map(album => album.id),
    })),
  }),
  saveTierListSchema,
);

interface Props {
  artistId: string;
  artistName: string;
  /** Undefined for a new tier list. */
  list: TierList | undefined;
}

const TierListForm = ({ artistId, artistName, list }: Props): ReactElement => {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('albums');
  const { form, submission } = useListForm<Values>({
    list,
    schema: formSchema,
    initialValues: {
      artistId,
      title:
        list?.title ??
        truncateText(
          t('lists.defaultTitle', { artistName }),
          LIMITS.listTitleMaxLength,
        ),
      tiers: list?.tiers ?? DEFAULT_TIERS,
    },
    onInvalidTitle: () => setTab('albums'),
  });
  const { title, tiers } = form.values;
  const { setFieldValue } = form;
  const setTiers = useCallback(
    (value: DraftTier[]) => setFieldValue('tiers', value),
    [setFieldValue],
  );

  return (
    <Screen
      title={t(list ? 'lists.editTierList' : 'lists.newTierList')}
      right={<TierListStoryButton list={{ title, artistName, tiers }} />}
    >
      <TabStrip
        tabs={TABS.map(value => ({ value, label: t(`lists.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'albums' ? (
        <TierBoard
          artistId={artistId}
          tiers={tiers}
          header={<ListNameField {...form.getTextFieldProps('title')} />}
          onChange={setTiers}
        />
      ) : (
        <TierSettings tiers={tiers} onChange={setTiers} />
      )}
      <ListSaveBar
        submission={submission}
        hasAlbums={getTierAlbums(tiers).length > 0}
      />
    </Screen>
  );
};

export default TierListForm;
