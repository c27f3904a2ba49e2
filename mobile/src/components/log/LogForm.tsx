import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useHasPainted } from '../../hooks/useHasPainted';
import type { LogSheetRequest } from '../../hooks/useLogSheet';
import FlagFields from './FlagFields';
import ListenDateField from './ListenDateField';
import LogFormFooter from './LogFormFooter';
import ReviewField from './ReviewField';
import StarsField from './StarsField';
import { useLogForm } from './useLogForm';
import { useRejectionReason } from './useRejectionReason';

interface Props {
  request: LogSheetRequest;
  onSaved: (writeId: string | undefined) => void;
  onDiscarded: () => void;
}

/** The fields are memoized, so that a change renders only its own. */
const LogForm = ({ request, onSaved, onDiscarded }: Props): ReactElement => {
  const { subject, values, errors, changeValues, discardDraft, ...form } =
    useLogForm(request, onSaved);
  const rejectionReason = useRejectionReason(request.rejection?.write);
  const hasLog = subject.type !== 'review';
  // The fields below the stars render between the frames of the opening animation.
  const showsAllFields = useDeferredValue(useHasPainted());

  // The keyboard shrinks the scroll view, which would leave the review out of sight.
  const scrollRef = useRef<ScrollView>(null);
  const reviewOffset = useRef(0);
  const [isReviewFocused, setIsReviewFocused] = useState(false);
  const revealReviewField = (): void => {
    if (isReviewFocused) {
      scrollRef.current?.scrollTo({ y: reviewOffset.current, animated: false });
    }
  };

  // On a short screen, the calendar's last weeks open below the visible area.
  const viewportHeight = useRef(0);
  const revealCalendar = useCallback((bottomOffset: number) => {
    scrollRef.current?.scrollTo({
      y: Math.max(bottomOffset - viewportHeight.current, 0),
    });
  }, []);

  const handleDiscard = useCallback(() => {
    discardDraft();
    onDiscarded();
  }, [discardDraft, onDiscarded]);

  return (
    <>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        onLayout={event => {
          viewportHeight.current = event.nativeEvent.layout.height;
          revealReviewField();
        }}
        contentContainerStyle={styles.content}
      >
        {hasLog && (
          <StarsField
            history={form.history}
            editedLog={subject.type === 'log' ? subject.log : undefined}
            stars={values.stars}
            onChange={changeValues}
          />
        )}
        {showsAllFields && (
          <>
            {hasLog && (
              <ListenDateField
                value={values.listenedOn}
                today={form.today}
                error={errors.listenedOn}
                onChange={changeValues}
                onCalendarLayout={revealCalendar}
              />
            )}
            <View
              onLayout={event =>
                (reviewOffset.current = event.nativeEvent.layout.y)
              }
              style={styles.review}
            >
              <ReviewField
                value={values.body}
                error={errors.body}
                hasDraft={form.hasDraft}
                onChange={changeValues}
                onFocusChange={setIsReviewFocused}
                onDiscard={handleDiscard}
              />
            </View>
            <FlagFields
              isRelisten={hasLog ? values.isRelisten : undefined}
              hasSpoilers={values.hasSpoilers}
              onChange={changeValues}
            />
          </>
        )}
      </ScrollView>
      {showsAllFields && (
        <LogFormFooter
          error={rejectionReason}
          canSave={form.isValid}
          onSave={form.submitForm}
        />
      )}
    </>
  );
};

export default LogForm;

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  review: { paddingTop: SPACING.sm },
});
