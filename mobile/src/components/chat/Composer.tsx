import { sendMessageSchema } from '@fullspin/contract/chat';
import { LIMITS } from '@fullspin/contract/limits';
import { countCharacters } from '@fullspin/contract/text';
import { randomUUID } from 'expo-crypto';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTranslation } from '../../hooks/useTranslation';
import { writeQueued } from '../../redux/outbox/outboxSlice';
import IconButton from '../IconButton';
import TextField from '../TextField';

const COUNTER_MIN_LENGTH = LIMITS.messageMaxLength * 0.8;

interface Props {
  threadId: string;
  text: string;
  onChangeText: (text: string) => void;
}

const Composer = ({ threadId, text, onChangeText }: Props): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requireMember = useRequireMember();
  const body = sendMessageSchema.shape.body.safeParse(text).data;

  const sendMessage = (): void => {
    if (body) {
      dispatch(
        writeQueued({
          type: 'sendMessage',
          message: { id: randomUUID(), threadId, body },
        }),
      );
      onChangeText('');
    }
  };

  return (
    <View style={styles.composer}>
      <View style={styles.field}>
        <TextField
          label={t('chat.message')}
          placeholder={t('chat.message')}
          isLabelHidden
          multiline
          value={text}
          onChangeText={onChangeText}
          characterLimit={
            countCharacters(text) >= COUNTER_MIN_LENGTH
              ? LIMITS.messageMaxLength
              : undefined
          }
          style={styles.input}
        />
      </View>
      <IconButton
        icon={SendHorizontal}
        label={t('chat.send')}
        isDisabled={!body}
        onPress={() => requireMember(sendMessage)}
      />
    </View>
  );
};

export default Composer;

const styles = StyleSheet.create({
  composer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  field: { flex: 1 },
  input: {
    minHeight: SIZES.touchTarget,
    maxHeight: 128,
    borderRadius: RADII.sheet,
  },
});
