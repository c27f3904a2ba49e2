import type { ArtistDetails } from '@fullspin/contract/artists';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHROME_MAX_FONT_SCALE, SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTranslation } from '../../hooks/useTranslation';
import type { ArtistStarsSelector } from '../../redux/artistStars';
import AppText from '../AppText';
import Button from '../Button';
import SectionTitle from '../SectionTitle';
import OwnProgress from './OwnProgress';

interface Props {
  artist: ArtistDetails;
  selectStars: ArtistStarsSelector;
}

const ArtistHeader = ({ artist, selectStars }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireMember = useRequireMember();
  const createTierList = (): void =>
    requireMember(() =>
      navigation.navigate('TierListEditor', { artistId: artist.id }),
    );

  const heading = (
    <AppText role="heading" variant="figure" style={styles.name}>
      {artist.name}
    </AppText>
  );
  if (artist.albumCount === 0) {
    return heading;
  }

  return (
    <>
      {heading}
      <View style={styles.summary}>
        <OwnProgress albumCount={artist.albumCount} selectStars={selectStars} />
        <Button
          label={t('artist.createTierList')}
          icon={Rows3}
          variant="secondary"
          onPress={createTierList}
        />
      </View>
      <SectionTitle
        title={t('artist.albums')}
        right={
          <AppText
            variant="label"
            color="secondary"
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          >
            {t('artist.tapToRate')}
          </AppText>
        }
      />
    </>
  );
};

export default memo(ArtistHeader);

const styles = StyleSheet.create({
  name: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  summary: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
