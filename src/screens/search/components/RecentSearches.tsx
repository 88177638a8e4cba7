import {StyleSheet} from 'react-native';

import {Chip} from '../../../components/forms/ChipGroup';
import {Row} from '../../../components/ui/Row';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {useSavePreferences} from '../../../hooks/useSavePreferences';
import {useAppSelector} from '../../../store/hooks';
import {selectPreferences} from '../../../store/profile.slice';

export function RecentSearches({
  onSelect,
}: {
  onSelect: (title: string) => void;
}) {
  const {recentSearches} = useAppSelector(selectPreferences);
  const savePreferences = useSavePreferences();

  if (recentSearches.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title="Recent searches"
        action={{
          label: 'Clear',
          onPress: () => savePreferences({recentSearches: []}),
        }}
      />
      <Row gap={6} style={styles.chips}>
        {recentSearches.map(title => (
          <Chip
            key={title}
            role="button"
            label={title}
            isOnBackground
            onPress={() => onSelect(title)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  chips: {flexWrap: 'wrap', rowGap: 0},
});
