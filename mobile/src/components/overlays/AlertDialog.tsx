import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import type { DialogRequest } from '../../hooks/useDialog';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';
import Button from '../Button';

export interface DialogProps {
  request: DialogRequest<unknown>;
  onClose: (value?: unknown) => void;
}

const AlertDialog = ({ request, onClose }: DialogProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <ScrollView
      style={styles.card}
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
    >
      <AppText role="heading" variant="title" isCentered>
        {request.title}
      </AppText>
      {request.message !== undefined && (
        <AppText color="secondary" isCentered>
          {request.message}
        </AppText>
      )}
      <View style={styles.buttons}>
        {request.options.map(({ value, label, isDestructive }) => (
          <Button
            key={label}
            label={label}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onClose(value)}
          />
        ))}
        <Button
          label={request.cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={onClose}
        />
      </View>
    </ScrollView>
  );
};

export default AlertDialog;

const styles = StyleSheet.create({
  card: {
    flexGrow: 0,
    maxHeight: '90%',
    marginVertical: 'auto',
    marginHorizontal: SPACING.xl,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: COLORS.control,
    backgroundColor: COLORS.well,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  buttons: { gap: SPACING.sm, marginTop: SPACING.md },
});
