import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../components/AppText';
import ChatHistory from '../components/chat/ChatHistory';
import Composer from '../components/chat/Composer';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import { SPACING } from '../constants/theme';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { usePagedResource } from '../hooks/usePagedResource';
import { useResource } from '../hooks/useResource';
import { useTranslation } from '../hooks/useTranslation';
import { chatApi } from '../redux/api/chat';
import { messageDraftChanged } from '../redux/chat/messageDrafts';
import { selectIsSuspended } from '../redux/session';
import type { StackScreenProps } from '../types/navigation';

const ChatScreen = ({
  navigation,
  route,
}: StackScreenProps<'Chat'>): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  const { threadId } = route.params;
  const draft = useAppSelector(state => state.messageDrafts[threadId] ?? '');
  const setDraft = (text: string): void => {
    dispatch(messageDraftChanged({ threadId, text }));
  };

  // The cached list supplies the header for a thread that is first opened offline.
  const listedThread = usePagedResource(
    chatApi.endpoints.getThreads,
    undefined,
  ).data?.find(({ id }) => id === threadId);
  const { data: thread = listedThread, error } = useResource(
    chatApi.endpoints.getThread,
    threadId,
  );
  const isFrozen = thread?.isFrozen || error?.code === 'not_found';
  const isSuspended = useAppSelector(selectIsSuspended);
  const isReadOnly = isFrozen || isSuspended;

  return (
    <Screen
      title={thread?.user.handle}
      right={
        thread &&
        !isFrozen && (
          <IconButton
            icon={CircleUserRound}
            label={t('chat.viewProfile')}
            onPress={() =>
              navigation.navigate('User', { userId: thread.user.id })
            }
          />
        )
      }
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.content}
      >
        <ChatHistory
          threadId={threadId}
          onEditUnsent={
            isReadOnly
              ? undefined
              : body => setDraft(`${body}\n${draft}`.trim())
          }
        />
        <View style={{ paddingBottom: bottom }}>
          {isReadOnly ? (
            <AppText color="secondary" isCentered style={styles.notice}>
              {t('errors.thread_frozen')}
            </AppText>
          ) : (
            <Composer
              threadId={threadId}
              text={draft}
              onChangeText={setDraft}
            />
          )}
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
};

export default ChatScreen;

const styles = StyleSheet.create({
  content: { flex: 1 },
  notice: { padding: SPACING.lg },
});
