import { LIMITS } from '@fullspin/contract/limits';
import { tierInputSchema } from '@fullspin/contract/lists';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useFormValidator } from '../../hooks/useFormValidator';
import { useTranslation } from '../../hooks/useTranslation';
import {
  addTier,
  type DraftTier,
  removeTier,
  renameTier,
} from '../../utils/listEdits';
import { getTierColor } from '../../utils/tierLabels';
import AppText from '../AppText';
import Button from '../Button';
import IconButton from '../IconButton';
import ScrollContent from '../ScrollContent';
import TextField from '../TextField';

const tierLabelSchema = tierInputSchema.pick({ label: true });

interface Props {
  tiers: DraftTier[];
  onChange: (tiers: DraftTier[]) => void;
}

/** Renames, adds and removes tiers. */
const TierSettings = ({ tiers, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const validateTier = useFormValidator(tierLabelSchema);

  return (
    <ScrollContent style={styles.content}>
      {tiers.map((tier, index) => (
        <View key={index} style={styles.row}>
          <View
            style={[styles.swatch, { backgroundColor: getTierColor(index) }]}
          />
          <View style={styles.field}>
            <TextField
              label={t('lists.tierName', { position: index + 1 })}
              isLabelHidden
              placeholder={t('lists.name')}
              value={tier.label}
              onChangeText={label => onChange(renameTier(tiers, index, label))}
              error={validateTier(tier).label}
              enterKeyHint="done"
            />
          </View>
          <View style={styles.removeButton}>
            <IconButton
              icon={Trash}
              label={t('lists.removeTier', { label: tier.label })}
              color="secondary"
              isDisabled={tiers.length <= LIMITS.tierMinCount}
              onPress={() => onChange(removeTier(tiers, index))}
            />
          </View>
        </View>
      ))}
      <Button
        label={t('lists.addTier')}
        icon={Plus}
        variant="secondary"
        isDisabled={tiers.length >= LIMITS.tierMaxCount}
        onPress={() => onChange(addTier(tiers))}
      />
      <AppText variant="label" color="secondary">
        {t('lists.tierRules', {
          min: LIMITS.tierMinCount,
          max: LIMITS.tierMaxCount,
        })}
      </AppText>
    </ScrollContent>
  );
};

export default TierSettings;

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  swatch: {
    width: SPACING.md,
    height: SIZES.largeControl,
    borderRadius: RADII.sm,
  },
  field: { flex: 1 },
  removeButton: { height: SIZES.largeControl, justifyContent: 'center' },
});
