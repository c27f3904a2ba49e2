import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import AppText from '../AppText';
import Button from '../Button';
import Touchable from '../Touchable';
import type { DialogProps } from './AlertDialog';

const MenuDialog = ({ request, onClose }: DialogProps): ReactElement => {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();

  return (
    <View style={[styles.sheet, { paddingBottom }]}>
      <AppText role="heading" variant="title" numberOfLines={2} isCentered>
        {request.title}
      </AppText>
      {request.message !== undefined && (
        <AppText color="secondary" isCentered>
          {request.message}
        </AppText>
      )}
      <ScrollView alwaysBounceVertical={false}>
        {request.options.map(
          ({ value, label, icon: Icon, isDestructive, isSelected }, index) => {
            const color = isDestructive ? 'danger' : 'text';
            return (
              <Touchable
                key={index}
                role={isSelected === undefined ? 'button' : 'radio'}
                aria-checked={isSelected}
                onPress={() => onClose(value)}
                style={styles.option}
              >
                {Icon && <Icon color={COLORS[color]} size={SIZES.icon} />}
                <AppText variant="row" color={color} style={styles.label}>
                  {label}
                </AppText>
                {isSelected && <Check color={COLORS.text} size={SIZES.icon} />}
              </Touchable>
            );
          },
        )}
      </ScrollView>
      <Button
        label={request.cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </View>
  );
};

export default MenuDialog;

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    gap: SPACING.sm,
    marginTop: 'auto',
    padding: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.well,
  },
  option: {
    minHeight: SIZES.largeControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  label: { flex: 1 },
});
