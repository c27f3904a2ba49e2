import { LIMITS } from '@fullspin/contract/limits';
import { createTextSchema } from '@fullspin/contract/text';
import { type ReactElement, useMemo, useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { z } from 'zod';

import ErrorState from '../components/ErrorState';
import InlineRetry from '../components/InlineRetry';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import StoryActions from '../components/story/StoryActions';
import StoryPreview from '../components/story/StoryPreview';
import { useStoryAssets } from '../components/story/useStoryAssets';
import TextField from '../components/TextField';
import { useAppSelector } from '../hooks/useAppStore';
import { useFormValidator } from '../hooks/useFormValidator';
import { useTranslation } from '../hooks/useTranslation';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import { selectProfile } from '../redux/session';
import type { StackScreenProps } from '../types/navigation';
import { formatExcerpt, getDefaultExcerpt } from '../utils/excerpts';

/** The preview's share of the screen height. An album story leaves room for the excerpt field. */
const PREVIEW_HEIGHT_RATIOS = { album: 0.52, tierList: 0.68 };

const excerptSchema = z.object({
  excerpt: createTextSchema(0, LIMITS.storyExcerptMaxLength),
});

const StoryScreen = ({ route }: StackScreenProps<'Story'>): ReactElement => {
  const { subject } = route.params;
  const review = subject.type === 'album' ? subject.review : null;
  const { t } = useTranslation();
  const { height } = useSafeAreaFrame();
  const handle = useAppSelector(selectProfile)?.handle ?? '';
  const assets = useStoryAssets(subject);

  const [excerpt, setExcerpt] = useState(() => getDefaultExcerpt(review));
  const [exportedExcerpt, setExportedExcerpt] = useState(excerpt);
  const excerptError = useFormValidator(excerptSchema)({ excerpt }).excerpt;
  useUnsavedChangesGuard(excerpt !== exportedExcerpt);

  const story = useMemo(
    () => ({
      subject,
      handle,
      excerpt: formatExcerpt(excerpt),
      attribution: t('story.attribution'),
    }),
    [subject, handle, excerpt, t],
  );

  return (
    <Screen title={t('story.title')}>
      {assets.error ? (
        <ErrorState error={assets.error} onRetry={assets.refetch} />
      ) : (
        <ScrollContent>
          <StoryPreview
            story={story}
            assets={assets.data}
            height={height * PREVIEW_HEIGHT_RATIOS[subject.type]}
          />
          {assets.data?.hasMissingCovers && (
            <InlineRetry
              message={t('story.coverMissing')}
              isLoading={assets.isFetching}
              onRetry={assets.refetch}
            />
          )}
          {subject.type === 'album' && (
            <TextField
              label={t('story.excerpt')}
              placeholder={t('story.excerptPlaceholder')}
              hint={review?.hasSpoilers ? t('story.spoilerHint') : undefined}
              value={excerpt}
              onChangeText={setExcerpt}
              error={excerptError}
              characterLimit={LIMITS.storyExcerptMaxLength}
              multiline
            />
          )}
        </ScrollContent>
      )}
      <StoryActions
        story={story}
        assets={assets.data}
        isValid={!excerptError}
        onExported={() => setExportedExcerpt(excerpt)}
      />
    </Screen>
  );
};

export default StoryScreen;
