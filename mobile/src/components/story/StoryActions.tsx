import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useDevice } from '../../hooks/useDevice';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { renderStoryPng, type Story } from '../../utils/story/renderStory';
import type { StoryAssets } from '../../utils/story/types';
import ActionBar from '../ActionBar';
import Button from '../Button';

type StoryAction = 'save' | 'share';

interface Props {
  story: Story;
  /** Undefined while loading. */
  assets: StoryAssets | undefined;
  isValid: boolean;
  onExported: () => void;
}

const StoryActions = ({
  story,
  assets,
  isValid,
  onExported,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { photoLibrary, shareSheet } = useDevice();
  const showToast = useToast();
  const [pendingAction, setPendingAction] = useState<StoryAction>();
  const [errorMessage, setErrorMessage] = useState<string>();

  const exportImage = async (action: StoryAction): Promise<void> => {
    if (!assets) {
      return;
    }
    Keyboard.dismiss();
    setErrorMessage(undefined);
    setPendingAction(action);
    // Rendering blocks the JavaScript thread, so the spinner is committed first.
    await new Promise(requestAnimationFrame);
    try {
      const image = {
        fileName: 'fullspin-story.png',
        base64: renderStoryPng(story, assets),
      };
      if (action === 'share') {
        await shareSheet.shareImage(image);
        onExported();
      } else if ((await photoLibrary.saveImage(image)) === 'saved') {
        showToast(t('story.saved'));
        onExported();
      } else {
        setErrorMessage(t('story.accessDenied'));
      }
    } catch {
      setErrorMessage(t(`story.${action}Failed`));
    }
    setPendingAction(undefined);
  };

  const isDisabled = !assets || !isValid || pendingAction !== undefined;
  return (
    <ActionBar errorMessage={errorMessage}>
      <Button
        label={t('story.save')}
        icon={Download}
        variant="secondary"
        isDisabled={isDisabled}
        isLoading={pendingAction === 'save'}
        onPress={() => exportImage('save')}
        style={styles.button}
      />
      <Button
        label={t('story.share')}
        icon={Share}
        isDisabled={isDisabled}
        isLoading={pendingAction === 'share'}
        onPress={() => exportImage('share')}
        style={styles.button}
      />
    </ActionBar>
  );
};

export default StoryActions;

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
