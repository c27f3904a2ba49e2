import type { Album } from '@fullspin/contract/albums';
import { type Ranking, saveRankingSchema } from '@fullspin/contract/lists';
import { type ReactElement, useCallback, useState } from 'react';
import { z } from 'zod';

import { useTranslation } from '../../hooks/useTranslation';
import TabStrip from '../TabStrip';
import ListNameField from './ListNameField';
import ListSaveBar from './ListSaveBar';
import RankingAlbumPicker from './RankingAlbumPicker';
import RankingBoard from './RankingBoard';
import { useListForm } from './useListForm';

interface Values {
  title: string;
  albums: Album[];
}

const formSchema = z.preprocess(
  ({ title, albums }: Values) => ({
    title,
    albumIds: albums.map(album => album.id),
  }),
  saveRankingSchema,
);

interface Props {
  /** Undefined for a new ranking. */
  list: Ranking | undefined;
}

const RankingForm = ({ list }: Props): ReactElement => {
  const { t } = useTranslation();
  const [tab, setTab] = useState<'order' | 'search'>('order');
  const { form, submission } = useListForm<Values>({
    list,
    schema: formSchema,
    initialValues: { title: list?.title ?? '', albums: list?.albums ?? [] },
    onInvalidTitle: () => setTab('order'),
  });
  const { setFieldValue } = form;
  const { albums } = form.values;
  const setAlbums = useCallback(
    (value: Album[]) => setFieldValue('albums', value),
    [setFieldValue],
  );

  return (
    <>
      <TabStrip
        tabs={[
          {
            value: 'order',
            label: t('lists.tabs.order', { albumCount: albums.length }),
          },
          { value: 'search', label: t('lists.tabs.search') },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'order' ? (
        <RankingBoard
          albums={albums}
          header={
            <ListNameField
              {...form.getTextFieldProps('title')}
              placeholder={t('lists.rankingPlaceholder')}
            />
          }
          onChange={setAlbums}
          onAddPress={() => setTab('search')}
        />
      ) : (
        <RankingAlbumPicker albums={albums} onChange={setAlbums} />
      )}
      <ListSaveBar submission={submission} hasAlbums={albums.length > 0} />
    </>
  );
};

export default RankingForm;
