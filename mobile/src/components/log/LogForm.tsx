import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { useLogForm } from '../../hooks/useLogForm';
import type { LogSheetRequest } from '../../hooks/useLogSheet';
import { useRejectionReason } from '../../hooks/useRejectionReason';
import StarInput from '../StarInput';
import SwitchRow from '../SwitchRow';
import DraftStatus from './DraftStatus';
import ListenDateField from './ListenDateField';
import LogFormFooter from './LogFormFooter';
import RatingHint from './RatingHint';
import ReviewField from './ReviewField';

const STAR_SIZE = 48;

interface Props {
  request: LogSheetRequest;
  onSaved: (writeId: string | undefined) => void;
  onDiscarded: () => void;
}

const LogForm = ({ request, onSaved, onDiscarded }: Props): ReactElement => {
  const { t } = useTranslation();
  const form = useLogForm(request, onSaved);
  const rejectionReason = useRejectionReason(request.rejection?.write);
  const { subject, values, errors, changeValues } = form;
  const hasLog = subject.type !== 'review';

  // The keyboard shrinks the scroll view, which would leave the review out of sight.
  const scrollRef = useRef<ScrollView>(null);
  const reviewField = useRef({ y: 0, isFocused: false }).current;
  const revealReviewField = (): void => {
    if (reviewField.isFocused) {
      scrollRef.current?.scrollTo({ y: reviewField.y });
    }
  };

  const discardDraft = (): void => {
    form.discardDraft();
    onDiscarded();
  };

  return (
    <>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        onLayout={revealReviewField}
        contentContainerStyle={styles.content}
      >
        {hasLog && (
          <>
            <View style={styles.stars}>
              <StarInput
                label={t('log.stars')}
                size={STAR_SIZE}
                value={values.stars}
                onChange={stars => changeValues({ stars })}
              />
              <RatingHint
                history={form.history}
                editedLog={subject.type === 'log' ? subject.log : undefined}
                stars={values.stars}
              />
            </View>
            <ListenDateField
              value={values.listenedOn}
              error={errors.listenedOn}
              onChange={listenedOn => changeValues({ listenedOn })}
            />
          </>
        )}
        <View
          onLayout={event => (reviewField.y = event.nativeEvent.layout.y)}
          style={styles.review}
        >
          <ReviewField
            value={values.body}
            error={errors.body}
            status={form.hasDraft && <DraftStatus onDiscard={discardDraft} />}
            onChange={body => changeValues({ body })}
            onFocusChange={isFocused => (reviewField.isFocused = isFocused)}
          />
        </View>
        {hasLog && (
          <View style={styles.relisten}>
            <SwitchRow
              label={t('log.relisten')}
              value={values.isRelisten}
              onChange={isRelisten => changeValues({ isRelisten })}
            />
          </View>
        )}
        <SwitchRow
          label={t('log.spoilerFree')}
          value={!values.hasSpoilers}
          onChange={isSpoilerFree =>
            changeValues({ hasSpoilers: !isSpoilerFree })
          }
        />
      </ScrollView>
      <LogFormFooter
        error={rejectionReason}
        canSave={form.isValid}
        onSave={form.submitForm}
      />
    </>
  );
};

export default LogForm;

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  stars: { alignItems: 'center', paddingVertical: SPACING.row },
  review: { paddingTop: SPACING.sm },
  relisten: { borderBottomWidth: 1, borderBottomColor: COLORS.control },
});
