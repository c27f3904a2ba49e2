import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { usePagedResource } from '../../hooks/usePagedResource';
import { useTranslation } from '../../hooks/useTranslation';
import {
  moderationApi,
  useRestoreTargetMutation,
} from '../../redux/api/moderation';
import Button from '../Button';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import TargetCard from './TargetCard';

const HiddenContentList = (): ReactElement => {
  const { t } = useTranslation();
  const showOutcome = useOutcomeToast();
  const targets = usePagedResource(
    moderationApi.endpoints.getHiddenTargets,
    undefined,
  );
  const [restoreTarget, { isLoading, originalArgs: pendingId }] =
    useRestoreTargetMutation();

  return (
    <PagedList
      resource={targets}
      items={targets.data}
      keyExtractor={target => target.id}
      renderItem={({ item }) => (
        <TargetCard target={item}>
          <Button
            label={t('moderation.restore')}
            variant="secondary"
            size="small"
            isLoading={isLoading && pendingId === item.id}
            onPress={() =>
              showOutcome(restoreTarget(item.id), t('moderation.restored'))
            }
          />
        </TargetCard>
      )}
      emptyState={
        <EmptyState
          icon={EyeOff}
          title={t('moderation.noHiddenTitle')}
          message={t('moderation.noHiddenMessage')}
        />
      }
    />
  );
};

export default HiddenContentList;
