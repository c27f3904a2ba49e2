import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';
import Button from '../Button';
import OptionRow from '../OptionRow';
import type { DialogProps } from './AlertDialog';

const MenuDialog = ({ request, onClose }: DialogProps): ReactElement => {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const scrollRef = useRef<ScrollView>(null);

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
      {/* A long menu can end between two rows, so only the scroll indicator shows that it continues. */}
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        persistentScrollbar
        onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
      >
        {request.options.map(({ value, ...option }, index) => (
          <OptionRow key={index} {...option} onPress={() => onClose(value)} />
        ))}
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
});
