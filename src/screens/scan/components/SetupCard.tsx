import {capitalize} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {CardRow, GroupedCard} from '../../../components/ui/GroupedCard';
import {IconButton} from '../../../components/ui/IconButton';
import {ListRow} from '../../../components/ui/ListRow';
import {useSavePreferences} from '../../../hooks/useSavePreferences';
import {useAppSelector} from '../../../store/hooks';
import {
  selectPreferences,
  selectSellerLink,
} from '../../../store/profile.slice';
import {spacing} from '../../../theme/layout';
import type {OpenBottomSheet} from '../bottomSheets/ScanBottomSheet';
import {SOURCING_OPTIONS} from '../bottomSheets/SourcingBottomSheet';

/** Returns the steps of the set-up card, or null once it is dismissed or complete. */
export function useSetupSteps() {
  const {sourcingTypes, hasReviewedCosts, isSetupDismissed} =
    useAppSelector(selectPreferences);
  const {status: linkStatus} = useAppSelector(selectSellerLink);
  const sourcingLabels = SOURCING_OPTIONS.filter(({type}) =>
    sourcingTypes.includes(type),
  ).map(({label}) => label);
  const steps = [
    {
      name: 'sourcing',
      icon: 'storefront-outline',
      title: 'What do you source?',
      subtitle:
        capitalize(sourcingLabels.join(' and ')) ||
        'Clearance, books or wholesale',
      isDone: sourcingTypes.length > 0,
    },
    {
      name: 'costs',
      icon: 'calculator-outline',
      title: 'Your costs and targets',
      subtitle: 'Tax, prep and minimum profit',
      isDone: hasReviewedCosts,
    },
    {
      name: 'sellerLink',
      icon: 'link-outline',
      title: 'Link Amazon',
      subtitle: "See what you're allowed to sell",
      isDone: linkStatus !== 'unlinked',
    },
  ] as const;
  return isSetupDismissed || steps.every(step => step.isDone) ? null : steps;
}

interface SetupCardProps {
  steps: NonNullable<ReturnType<typeof useSetupSteps>>;
  onOpenBottomSheet: (bottomSheet: OpenBottomSheet) => void;
}

export function SetupCard({steps, onOpenBottomSheet}: SetupCardProps) {
  const savePreferences = useSavePreferences();
  const doneCount = steps.filter(step => step.isDone).length;

  return (
    <GroupedCard>
      <CardRow style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="section">
            Make the numbers yours
          </AppText>
          <AppText variant="caption" color="textMuted">
            {`${doneCount} of ${steps.length} done · about a minute`}
          </AppText>
        </View>
        <IconButton
          icon="close"
          label="Dismiss set-up"
          onPress={() => savePreferences({isSetupDismissed: true})}
        />
      </CardRow>
      {steps.map(({name, icon, isDone, ...textProps}) => (
        <ListRow
          key={name}
          icon={isDone ? 'checkmark' : icon}
          tone={isDone ? 'success' : 'accent'}
          onPress={isDone ? undefined : () => onOpenBottomSheet({name})}
          {...textProps}
        />
      ))}
    </GroupedCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.tiny,
  },
  titles: {flex: 1, gap: 2},
});
