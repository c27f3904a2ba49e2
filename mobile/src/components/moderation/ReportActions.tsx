import type { OpenReport, Resolution } from '@fullspin/contract/moderation';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { type DialogOption, useDialog } from '../../hooks/useDialog';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { useTranslation } from '../../hooks/useTranslation';
import { useResolveReportMutation } from '../../redux/api/moderation';
import Button from '../Button';

const RESOLUTIONS = {
  hide: { hideContent: true, suspendAuthor: false },
  dismiss: { hideContent: false, suspendAuthor: false },
  suspend: { hideContent: false, suspendAuthor: true },
  suspendAndHide: { hideContent: true, suspendAuthor: true },
} satisfies Record<string, Resolution>;
type ActionName = keyof typeof RESOLUTIONS;

interface Props {
  report: OpenReport;
}

const ReportActions = ({ report }: Props): ReactElement => {
  const { t } = useTranslation();
  const { showDialog } = useDialog();
  const showOutcome = useOutcomeToast();
  const [resolveReport, { isLoading, isSuccess }] = useResolveReportMutation();
  const canHide = report.content?.isHidden === false;
  const isDisabled = isLoading || isSuccess;

  const applyAction = (actionName: ActionName): Promise<boolean> =>
    showOutcome(
      resolveReport({ reportId: report.id, ...RESOLUTIONS[actionName] }),
      t(`moderation.outcomes.${actionName}`),
    );

  const confirmSuspension = async (): Promise<void> => {
    const actionNames: ActionName[] = canHide
      ? ['suspendAndHide', 'suspend']
      : ['suspend'];
    const actionName = await showDialog({
      layout: 'alert',
      title: t('moderation.suspendTitle', { handle: report.author.handle }),
      message: t('moderation.suspendMessage'),
      options: actionNames.map((value): DialogOption<ActionName> => ({
        value,
        label: t(`moderation.actions.${value}`),
        isDestructive: true,
      })),
    });
    if (actionName) {
      await applyAction(actionName);
    }
  };

  return (
    <View style={styles.actions}>
      {canHide && (
        <Button
          label={t('moderation.actions.hide')}
          size="small"
          isDisabled={isDisabled}
          onPress={() => applyAction('hide')}
          style={styles.button}
        />
      )}
      <Button
        label={t('moderation.actions.dismiss')}
        variant="secondary"
        size="small"
        isDisabled={isDisabled}
        onPress={() => applyAction('dismiss')}
        style={styles.button}
      />
      {!report.isAuthorSuspended && (
        <Button
          label={t('moderation.actions.suspend')}
          variant="secondary"
          size="small"
          isDisabled={isDisabled}
          onPress={confirmSuspension}
          style={styles.button}
        />
      )}
    </View>
  );
};

export default ReportActions;

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  button: { flexGrow: 1 },
});
